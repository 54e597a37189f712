import type { notices as english } from "../en/notices";
import type { Translation } from "../types";

export const notices: Translation<typeof english> = {
  "notice.reminder": "Promemoria",
  "notice.test": "Avviso di prova",
  "notices.testBody": "Gli avvisi arrivano su questo dispositivo.",
  "notices.classIn": "{{name}} tra {{lead:minutes}}",
  "notices.reminderOf": "Promemoria: {{gymClass:class}}",
  "notices.startsAt": "Ora di inizio: {{time:time}}",
  "notices.appDescription": "Prenota le tue lezioni da {{name}}",
  "notices.channel": "Lezioni e avvisi",
  "notices.tokenOrSubscription":
    "Indica il token di un telefono o la sottoscrizione di un browser",
  "notices.unknownPushService":
    "Questo server non invia a quel servizio di notifiche",
  "notices.unusableKeys":
    "Queste non sono le chiavi di una sottoscrizione alle notifiche",

  "notices.title": "Avvisi",
  "notices.titleWithNew": "Avvisi, ci sono novità",
  "notices.kept": "Ultimi 90 giorni",
  "notices.emptyForMember":
    "Qui vedrai le modifiche alle tue lezioni e le risposte alle tue richieste",
  "notices.emptyForDesk": "Qui vedrai ciò che richiede la tua attenzione",
  "notices.new": "Nuovo",
  "notices.sent": "Inviato {{when:when}}",
  "notices.view": "Vedi",
  "notices.askRenewal": "Chiedi il rinnovo",
  "notices.andMore": "{{title}}, e {{others}} in più",

  "notices.hint": "Ricevi promemoria e avvisi",
  "notices.hintBlocked":
    "Consenti le notifiche nel browser per ricevere i promemoria",
  "notices.hintHomeScreenForAlerts":
    "Aggiungi l'app alla schermata Home per ricevere gli avvisi",
  "notices.hintHomeScreen": "Tieni l'app sulla schermata Home",
  "notices.turnOn": "Attiva",
  "notices.how": "Come",
  "notices.add": "Aggiungi",
  "notices.dismiss": "Ignora",
  "notices.homeScreenTitle": "Aggiungi alla schermata Home",
  "notices.homeScreenSteps":
    "Tocca il pulsante Condividi del browser, poi Aggiungi alla schermata Home. Apri l'app dalla nuova icona, accedi e attiva gli avvisi. Serve iOS 16.4 o successivo.",
  "notices.homeScreenPassword":
    "Prima scegli la tua password: con quella temporanea non potrai accedere una seconda volta.",

  "notices.thisDevice": "Avvisi su questo dispositivo",
  "notices.on": "Sì",
  "notices.off": "No",
  "notices.delayed": "In ritardo",
  "notices.checking": "Verifica…",
  "notices.statusOn": "Arrivano anche ad app chiusa",
  "notices.statusDelayed":
    "Ad app aperta arrivano subito. Ad app chiusa possono tardare di ore.",
  "notices.statusOpenOnly": "Questo browser li mostra solo ad app aperta",
  "notices.statusAskable": "Tocca per attivarli",
  "notices.statusDeniedPhone":
    "Tocca per consentire le notifiche nelle impostazioni del telefono",
  "notices.statusDeniedBrowser":
    "Consenti le notifiche di questo sito nelle impostazioni del browser",
  "notices.statusNeedsHomeScreen":
    "Prima aggiungi l'app alla schermata Home. Tocca per vedere come.",
  "notices.sendTest": "Invia un avviso di prova",
  "notices.testSent": "Prova inviata. Dovrebbe arrivare tra pochi secondi",
  "notices.testNotSent":
    "Impossibile raggiungere questo dispositivo. Riapri l'app e riprova",

  "notices.remindMe": "Promemoria prima della lezione",
  "notices.timing": "Puntualità",
  "notices.onTime": "Promemoria puntuali",
  "notices.onTimeWhy":
    "Android può ritardare un promemoria fino a un'ora, se non consenti a questa app di impostare sveglie.",
  "notices.allowAlarms": "Consenti le sveglie",

  "notices.calendar": "Calendario",
  "notices.calendarSync": "Sincronizza calendario",
  "notices.calendarSyncDetail":
    "Tiene le tue lezioni in un calendario di questo telefono",
  "notices.calendarSyncPhoneOnly":
    "Solo nell'app per telefono. Qui, ogni lezione prenotata ha Aggiungi al calendario.",
  "notices.calendarSynced": "Le tue lezioni sono nel calendario",
  "notices.chooseCalendar": "Scegli un calendario",
  "notices.chooseCalendarWhy":
    "Questo iPhone non ha un calendario che resta sul telefono. Le lezioni aggiunte a uno di questi si sincronizzano con il suo account.",
  "notices.chooseNoCalendar": "Non aggiungere le lezioni",
  "notices.calendarDenied":
    "L'accesso al calendario è disattivato. Consentilo nelle impostazioni del telefono e riprova.",
  "notices.openSettings": "Apri impostazioni",
  "notices.addToCalendar": "Aggiungi al calendario",
  "notices.classInCalendar": "Questa lezione è nel tuo calendario",
  "notices.offerSync": "Sincronizzare il calendario?",
  "notices.offerSyncWhy":
    "Le lezioni prenotate vanno in un calendario di questo telefono, e si spostano o spariscono quando cambiano.",
  "notices.withInstructor": "Con {{instructor}}",
  "notices.chosenFile": "Il tuo file",
};
