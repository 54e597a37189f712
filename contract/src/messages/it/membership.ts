import type { membership as english } from "../en/membership";
import type { Translation } from "../types";

export const membership: Translation<typeof english> = {
  "refusal.MEMBERSHIP_ENDED": "L'abbonamento è scaduto. Serve prima un rinnovo",
  "refusal.MEMBERSHIP_SUSPENDED": "L'abbonamento è sospeso",
  "refusal.NO_MEMBERSHIP":
    "Non c'è ancora un abbonamento. Si attiva con un rinnovo",
  "refusal.NO_SESSIONS": "Ingressi esauriti",
  "refusal.OUTSIDE_MEMBERSHIP": "Quella data è fuori dall'abbonamento",
  "refusal.RENEWAL_PENDING": "Hai già una richiesta di rinnovo in attesa",
  "notice.membership_changed": "Il tuo abbonamento è cambiato",
  "notice.renewal_decided": "Abbonamento rinnovato",
  "refusal.MEMBERSHIP_PAUSED": "Quel giorno l'abbonamento è in pausa",
  "refusal.PAUSE_OVER": "Quella pausa è già finita",
  "refusal.PAUSE_OVERLAPS": "Un'altra pausa copre già alcuni di quei giorni",
  "refusal.PLAN_IN_USE": "Il piano predefinito non si può eliminare",
  "refusal.PLAN_NAME_TAKEN": "Un altro piano ha già questo nome",
  "refusal.UPCOMING_LIMIT":
    "Non si possono prenotare altre lezioni in anticipo",
  "refusal.WEEKLY_LIMIT": "Il limite settimanale del piano è stato raggiunto",
  "notice.membership_ending": "Il tuo abbonamento sta per scadere",
  "notice.sessions_low": "Ti restano pochi ingressi",

  "membership.chooseMonths": "Scegli 3, 6 o 12 mesi",
  "membership.startsOn": "L'abbonamento inizia il giorno {{day:dayMonth}}",
  "membership.endsOn":
    "L'abbonamento scade il giorno {{day:dayMonth}}. Per le date successive serve un rinnovo",
  "membership.pausedFor": "L'abbonamento è in pausa: {{range:range}}",
  "membership.weeklyLimit_one":
    "Il piano consente {{count}} lezione a settimana, e quella settimana è al limite",
  "membership.weeklyLimit_other":
    "Il piano consente {{count}} lezioni a settimana, e quella settimana è al limite",
  "membership.upcomingLimit_one":
    "Si può avere solo {{count}} lezione prenotata alla volta",
  "membership.upcomingLimit_other":
    "Si possono avere solo {{count}} lezioni prenotate alla volta",
  "membership.onlyLeft_one": "Resta solo {{count}} ingresso da togliere",
  "membership.onlyLeft_other": "Restano solo {{count}} ingressi da togliere",
  "membership.unlimited": "Illimitato",
  "membership.left_one": "{{count}} ingresso rimasto",
  "membership.left_other": "{{count}} ingressi rimasti",
  "membership.thisWeek": "{{used}} su {{limit}} questa settimana",
  "membership.thatWeek": "{{used}} su {{limit}} quella settimana",
  "membership.endDateNow":
    "Il tuo abbonamento ora scade il giorno {{day:full}}.",

  "plan.label": "Piano",
  "plan.unknown": "Questo piano non esiste",
  "plan.firstHasSessions":
    "Il piano predefinito deve avere un numero di ingressi. Per le lezioni illimitate aggiungi un altro piano",
  "plan.inUse_one":
    "{{count}} socio ha questo piano. Spostalo prima su un altro",
  "plan.inUse_other":
    "{{count}} soci hanno questo piano. Spostali prima su un altro",

  "ledger.fromImport": "Da un elenco importato",

  "membership.notZero": "Inserisci un numero diverso da 0",
  "membership.alert.plan": "Il tuo piano ora è {{plan}}.",
  "membership.alert.startDate":
    "Nuovo primo giorno: {{to:full}} (prima: {{from:full}}).",
  "membership.alert.endDate":
    "Nuova scadenza: {{to:full}} (prima: {{from:full}}).",
  "membership.alert.lastDay": "L'ultimo giorno è {{day:weekdayDayMonth}}.",
  "membership.alert.added_one": "La palestra ha aggiunto {{count}} ingresso.",
  "membership.alert.added_other": "La palestra ha aggiunto {{count}} ingressi.",
  "membership.alert.taken_one": "La palestra ha tolto {{count}} ingresso.",
  "membership.alert.taken_other": "La palestra ha tolto {{count}} ingressi.",
  "membership.alert.left_one": "Ti resta {{count}} ingresso.",
  "membership.alert.left_other": "Ti restano {{count}} ingressi.",
  "membership.alert.suspended": "Il tuo abbonamento è sospeso",
  "membership.alert.suspendedBody":
    "Non puoi prenotare finché la palestra non lo riattiva.",
  "membership.alert.resumed": "Il tuo abbonamento è di nuovo attivo",
  "membership.alert.resumedBody": "Puoi di nuovo prenotare le lezioni.",
  "membership.alert.resumedEnded":
    "La scadenza è passata, quindi per prenotare serve un rinnovo.",
  "membership.alert.cancelled_one": "{{count}} prenotazione è stata annullata.",
  "membership.alert.cancelled_other":
    "{{count}} prenotazioni sono state annullate.",
  "membership.alert.sessionsBack_one":
    "Ti è stato restituito {{count}} ingresso.",
  "membership.alert.sessionsBack_other":
    "Ti sono stati restituiti {{count}} ingressi.",
  "membership.alert.creditsBack_one": "Ti è stato restituito {{count}} buono.",
  "membership.alert.creditsBack_other":
    "Ti sono stati restituiti {{count}} buoni.",
  "membership.alert.waitsEnded_one": "Non sei più in {{count}} lista d'attesa.",
  "membership.alert.waitsEnded_other":
    "Non sei più in {{count}} liste d'attesa.",

  "renewal.atDesk": "Rinnovato in reception per {{months}} mesi",
  "renewal.alert.until": "Ora scade il giorno {{day:full}}.",
  "renewal.alert.withSessions_one":
    "Ora scade il giorno {{day:full}}, con {{count}} ingresso in più.",
  "renewal.alert.withSessions_other":
    "Ora scade il giorno {{day:full}}, con {{count}} ingressi in più.",
  "renewal.alert.otherMonths":
    "Avevi chiesto {{asked}} mesi ed è stato rinnovato per {{months}}.",
  "renewal.alert.suspendedTitle": "Abbonamento rinnovato, ma ancora sospeso",
  "renewal.alert.suspended":
    "Non puoi ancora prenotare finché la palestra non lo riattiva.",

  "pause.endsBeforeStart": "L'ultimo giorno non può venire prima del primo",
  "pause.startsInPast": "Inizia oggi o più avanti",
  "pause.endsInPast":
    "I giorni passati restano in pausa. Scegli ieri o un giorno successivo",
  "pause.tooLong": "Scegli al massimo {{max}} giorni",
  "pause.overlaps": "L'abbonamento è già in pausa: {{range:range}}",
  "pause.outside":
    "Una pausa deve iniziare durante l'abbonamento: {{from:full}} – {{to:full}}",
  "pause.alert.added": "Il tuo abbonamento ha una pausa",
  "pause.alert.changed": "La tua pausa è cambiata",
  "pause.alert.days": "Giorni di pausa: {{range:range}}.",
  "pause.alert.removed": "La pausa non vale più.",

  "membership.label": "Abbonamento",
  "membership.none": "Ancora nessun abbonamento",
  "membership.activeUntil": "Attivo, scadenza {{end}}",
  "membership.fromUntil": "Inizio {{start}}, scadenza {{end}}",
  "membership.pausedUntil": "In pausa, ultimo giorno {{end}}",
  "membership.suspendedUntil": "Sospeso, scadenza {{end}}",
  "membership.endedOn": "Scaduto il giorno {{end}}",
  "membership.endDate": "Scadenza",
  "membership.endsNow": "Ora: {{day:full}}",
  "membership.firstDay": "Primo giorno",
  "membership.lastDay": "Ultimo giorno",
  "membership.phone": "Telefono",
  "membership.kept_one": "{{count}} ingresso tenuto da parte",
  "membership.kept_other": "{{count}} ingressi tenuti da parte",

  "balance.title": "Ingressi",
  "balance.yours": "Il tuo saldo",
  "balance.remaining": "Rimasti",
  "balance.attended": "Presenze",
  "balance.booked": "Prenotate",
  "balance.makeUps": "Buoni",
  "balance.bookedCount_one": "{{count}} lezione prenotata",
  "balance.bookedCount_other": "{{count}} lezioni prenotate",
  "balance.attendedCount_one": "{{count}} lezione frequentata",
  "balance.attendedCount_other": "{{count}} lezioni frequentate",
  "balance.ended": "Il tuo abbonamento è scaduto.",
  "balance.ending": "Il tuo abbonamento scade il giorno {{day:dayMonth}}.",

  "profile.title": "Profilo",
  "profile.slots": "Posti fissi",
  "profile.slotsNote":
    "Vengono prenotati per te quando ogni settimana è pubblicata. Li assegna la palestra.",
  "profile.noSlots": "Non hai posti fissi",

  "memberPage.label": "Abbonamento e accesso",
  "memberPage.deactivated": "Disattivato",
  "memberPage.erased": "I dati personali di questo socio sono stati cancellati",
  "memberPage.coming": "Prossime lezioni",
  "memberPage.waitlisted": "In attesa n. {{position}}",
  "memberPage.nothingBooked": "Nessuna prenotazione",
  "memberPage.grantRecovery": "Concedi una lezione di recupero",

  "ledger.history": "Cronologia",
  "ledger.balance": "Saldo",
  "ledger.ownHint": "Ogni variazione dei tuoi ingressi e buoni",
  "ledger.staffHint": "Ogni modifica al saldo e all'account, e chi l'ha fatta",
  "ledger.empty": "Ancora nessun ingresso",
  "ledger.opening": "Saldo iniziale",
  "ledger.booked": "Prenotazione",
  "ledger.refunded": "Rimborso",
  "ledger.late_cancel": "Disdetta tardiva",
  "ledger.renewed": "Rinnovo",
  "ledger.adjusted": "Modifica dello staff",
  "ledger.recovery_granted": "Recupero concesso",
  "ledger.recovery_revoked": "Recupero revocato",
  "ledger.credit_expired": "Buono scaduto",
  "ledger.credit_restored": "Buono ripristinato",

  "renewal.ask": "Chiedi un rinnovo",
  "renewal.paymentNote": "Il pagamento avviene in palestra, non nell'app.",
  "renewal.howLong": "Durata",
  "renewal.wouldRun": "Se approvato oggi, scadrebbe il giorno {{day:full}}.",
  "renewal.youStaySuspended":
    "Il tuo abbonamento è sospeso e un rinnovo non lo riattiva. Chiedi in reception.",
  "renewal.send": "Invia richiesta",
  "renewal.requested": "Rinnovo richiesto",
  "renewal.waiting":
    "Hai chiesto {{months}} mesi. Riceverai un avviso quando la palestra risponde.",
  "renewal.asked": "Ha chiesto un rinnovo di {{months}} mesi",
  "renewal.renew": "Rinnova",
  "renewal.start": "Attiva un abbonamento",
  "renewal.title": "Rinnovo di {{name}}",
  "renewal.closesRequest":
    "Questo risponde alla sua richiesta di {{months}} mesi.",
  "renewal.action": "Rinnova per {{months}} mesi",
  "renewal.sessionsToAdd": "Ingressi da aggiungere",
  "renewal.otherMonths":
    "Ha chiesto {{asked}} mesi. Così ne riceve {{months}}.",
  "renewal.stillSuspended":
    "L'abbonamento resta sospeso. Non potrà prenotare finché non lo riattivi.",
  "renewal.stillDeactivated":
    "L'account resta disattivato. Non potrà accedere né prenotare finché non lo riattivi.",
  "renewal.newEndDate": "Nuova scadenza",
  "renewal.fromToday": "A partire da oggi",
  "renewal.sessionsLeft": "Ingressi rimasti",
  "renewal.nowPlus": "{{sessionsBefore}} ora, più {{sessionsAdded}}",
  "renewal.placesTaken_one":
    "Viene subito prenotata {{count}} lezione per cui è in attesa",
  "renewal.placesTaken_other":
    "Vengono subito prenotate {{count}} lezioni per cui è in attesa",
  "renewal.takePayment": "Incassa in reception, fuori dall'app.",
  "renewal.done": "Abbonamento rinnovato",
  "renewal.doneSuspended": "Rinnovato, ma ancora sospeso",

  "sessions.addOrTake": "Aggiungi o togli ingressi",
  "sessions.left_one": "{{count}} rimasto",
  "sessions.left_other": "{{count}} rimasti",
  "sessions.leftNow_one": "Ora resta {{count}} ingresso.",
  "sessions.leftNow_other": "Ora restano {{count}} ingressi.",
  "sessions.leftAfter_one": "Resterà {{count}} ingresso.",
  "sessions.leftAfter_other": "Resteranno {{count}} ingressi.",
  "sessions.change": "Modifica",
  "sessions.add": "Aggiungi",
  "sessions.take": "Togli",
  "sessions.howMany": "Quanti",
  "sessions.reason": "Motivo",
  "sessions.reasonHint":
    "Resta nella cronologia. Il socio è avvisato della modifica, ma non del motivo.",
  "sessions.addAction": "Aggiungi ingressi",
  "sessions.takeAction": "Togli ingressi",
  "sessions.changed": "Ingressi modificati",

  "endDate.title": "Correggi la scadenza",
  "endDate.intro":
    "Ingressi e prenotazioni restano come sono. Il socio viene avvisato.",
  "endDate.bookedPast_one":
    "{{count}} prenotazione è dopo quel giorno. Resta valida.",
  "endDate.bookedPast_other":
    "{{count}} prenotazioni sono dopo quel giorno. Restano valide.",
  "endDate.saved": "Scadenza salvata",

  "suspend.row": "Sospendi l'abbonamento",
  "suspend.title": "Sospendere questo abbonamento?",
  "suspend.intro":
    "Le prossime prenotazioni sono annullate e rimborsate, e i posti fissi saltati. La scadenza non cambia.",
  "suspend.already": "È già sospeso.",
  "suspend.action": "Sospendi",
  "suspend.done": "Abbonamento sospeso",
  "resume.row": "Riattiva l'abbonamento",
  "resume.title": "Riattivare questo abbonamento?",
  "resume.intro":
    "Potrà di nuovo prenotare fino alla scadenza. I posti fissi valgono dalla prossima settimana pubblicata.",
  "resume.already": "È già stato riattivato.",
  "resume.action": "Riattiva",
  "resume.done": "Abbonamento riattivato",

  "lost.title": "Da annullare",
  "lost.refunded": "Rimborso: {{back:list}}",
  "lost.cancels_one": "Annulla {{count}} prenotazione",
  "lost.cancels_other": "Annulla {{count}} prenotazioni",
  "lost.waitlist": "Lista d'attesa",
  "lost.nothing": "Nessuna prenotazione è coinvolta.",

  "pause.label": "Pausa",
  "pause.none": "Nessuna",
  "pause.another": "Aggiungi un'altra pausa",
  "pause.title": "Metti in pausa l'abbonamento",
  "pause.intro":
    "Non potrà prenotare in questi giorni, e i posti fissi li saltano. La pausa finisce da sola.",
  "pause.extend": "Sposta la scadenza degli stessi giorni",
  "pause.slotsBooked_one":
    "Il suo posto fisso viene riprenotato in {{count}} lezione.",
  "pause.slotsBooked_other":
    "I suoi posti fissi vengono riprenotati in {{count}} lezioni.",
  "pause.creditsEnding_one":
    "{{count}} suo buono scade durante la pausa e non viene prorogato.",
  "pause.creditsEnding_other":
    "{{count}} suoi buoni scadono durante la pausa e non vengono prorogati.",
  "pause.endStays": "Non cambia",
  "pause.action": "Pausa: {{range:range}}",
  "pause.added": "Pausa aggiunta",
  "pause.changed": "Pausa modificata",
  "pause.delete": "Elimina pausa",
  "pause.deleteTitle": "Eliminare questa pausa?",
  "pause.deleteDone": "Pausa eliminata",
  "pause.end": "Termina ora la pausa",
  "pause.endTitle": "Terminare ora questa pausa?",
  "pause.endDone": "Pausa terminata",
  "pause.endIntro":
    "Potrà di nuovo prenotare nei giorni che restano. I posti fissi vengono riprenotati, ma le altre prenotazioni annullate non tornano.",

  "plan.plans": "Piani",
  "plan.footnote":
    "I nuovi soci partono dal primo piano, se non ne scegli un altro.",
  "plan.terms": "{{three}}, {{six}} o {{twelve}} ingressi per 3, 6 o 12 mesi",
  "plan.aWeek_one": "{{count}} lezione a settimana",
  "plan.aWeek_other": "{{count}} lezioni a settimana",
  "plan.add": "Aggiungi un piano",
  "plan.edit": "Modifica piano",
  "plan.editIntro":
    "I nuovi numeri di ingressi valgono dal prossimo rinnovo di ogni socio. Il resto vale subito, e le prenotazioni restano.",
  "plan.name": "Nome",
  "plan.unlimitedHint": "Prenotare non consuma ingressi",
  "plan.sessionsIn": "Ingressi in {{months}} mesi",
  "plan.perWeek": "Lezioni a settimana",
  "plan.perWeekHint":
    "Da lunedì a domenica. Assenze e disdette tardive contano, i buoni no.",
  "plan.noLimit": "Nessun limite",
  "plan.saved": "Piano salvato",
  "plan.delete": "Elimina piano",
  "plan.deleteTitle": "Eliminare {{name}}?",
  "plan.deleteIntro": "Si può eliminare solo un piano che nessuno ha.",
  "plan.deleted": "Piano eliminato",
  "plan.change": "Cambia piano",
  "plan.changeIntro":
    "Vale subito. Ingressi rimasti e prenotazioni restano come sono.",
  "plan.changed": "Piano cambiato",

  "upcomingLimit.label": "Prenotazioni in anticipo",
  "upcomingLimit.intro":
    "Quante prossime lezioni un socio può avere prenotate insieme. Le prenotazioni già fatte restano.",
  "upcomingLimit.field": "Massimo di lezioni alla volta",
  "upcomingLimit.hint": "Posti fissi e buoni non contano.",
};
