import type { planning as english } from "../en/planning";
import type { Translation } from "../types";

export const planning: Translation<typeof english> = {
  "refusal.CAPACITY_TOO_LOW":
    "Ci sono più prenotati di così. Togli prima qualcuno dall'elenco presenze",
  "refusal.CLASS_TYPE_EXISTS": "C'è già un corso con questo nome",
  "refusal.CLASS_TYPE_IN_TEMPLATE":
    "Il modello ha ancora lezioni di questo corso. Prima toglile o cambiale",
  "refusal.CLASS_TYPE_RETIRED": "Quel corso è stato ritirato",
  "refusal.CLOSURE_BEGUN":
    "Quella chiusura è già iniziata e non si può togliere",
  "refusal.GYM_CLOSED": "Quel giorno la palestra è chiusa",
  "refusal.SLOT_EXISTS": "Questo socio ha già quel posto fisso",
  "refusal.WEEK_EXISTS": "Quella settimana esiste già",
  "refusal.WEEK_NOT_PUBLISHED": "Quella settimana non è ancora pubblicata",
  "refusal.WEEK_PUBLISHED":
    "Quella settimana è pubblicata, quindi le sue lezioni si possono solo annullare",
  "notice.announcement": "Annuncio della palestra",
  "notice.class_cancelled": "Lezione annullata",
  "notice.class_changed": "Lezione modificata",
  "notice.fixed_slot_changed": "Il tuo posto fisso è cambiato",
  "notice.fixed_slot_missed": "Il tuo posto fisso non è stato prenotato",
  "notice.fixed_slots_booked": "I tuoi posti fissi sono prenotati",
  "notice.gym_closed": "La palestra sarà chiusa",
  "notice.gym_reopened": "La palestra resterà aperta",
  "notice.waitlisted_at_publish": "Il tuo posto fisso è in lista d'attesa",
  "notice.week_missing": "Una settimana non è pubblicata",
  "notice.weeks_published": "L'orario è pubblicato",
  "change.capacity.to_one": "Ora ha {{count}} posto.",
  "change.capacity.to_other": "Ora ha {{count}} posti.",
  "change.instructor.to": "Ora con {{instructor}}.",
  "change.instructor.unknown": "Istruttore da confermare.",
  "change.room.to": "Ora in {{room}}.",
  "change.room.unknown": "Sala da confermare.",
  "change.time.to": "Spostata a {{when:when}}.",
  "change.type.to": "La lezione ora è di {{name}}.",
  "planning.alert.class": "{{gymClass:class}}.",
  "planning.alert.more_one": "Ce n'è ancora {{count}} nell'app.",
  "planning.alert.more_other": "Ce ne sono altre {{count}} nell'app.",
  "planning.alert.wasWaiting": "Eri in lista d'attesa.",
  "planning.alert.sessionBack": "Ti abbiamo restituito l'ingresso.",
  "planning.alert.makeUpBack": "Ti abbiamo restituito il buono.",
  "planning.alert.booked": "Hai il posto per {{gymClass:class}}.",
  "planning.alert.waitlisted":
    "Sei in lista d'attesa per {{gymClass:class}}. {{why}}.",
  "planning.alert.noPlace": "Non hai il posto per {{gymClass:class}}. {{why}}.",
  "planning.alert.noClass":
    "Non c'è {{gymClass:class}}, quindi quel posto fisso non ha prenotato nulla.",
  "planning.alert.bookedInWeek_one":
    "Hai il posto in {{count}} lezione della settimana {{range:range}}.",
  "planning.alert.bookedInWeek_other":
    "Hai il posto in {{count}} lezioni della settimana {{range:range}}.",
  "planning.alert.bookedAhead_one": "Hai il posto in {{count}} lezione in più.",
  "planning.alert.bookedAhead_other":
    "Hai il posto in altre {{count}} lezioni.",
  "planning.alert.slotMoved":
    "Il tuo posto fisso per {{name}} ({{from:slot}}) passa a {{newName}} ({{to:slot}}).",
  "planning.alert.publishedStay": "Le lezioni già in orario restano come sono.",
  "planning.alert.publishedChangeFrom":
    "Le lezioni già in orario cambiano dal {{day:dayMonth}}.",
  "planning.alert.slotEnded":
    "{{name}} ({{slot:slot}}) esce dall'orario, quindi il tuo posto fisso termina. Le prenotazioni già fatte restano.",
  "planning.alert.closed": "Chiusura: {{range:range}}.",
  "planning.alert.closedBookings_one":
    "La tua prenotazione in quelle date è annullata e non ti costa nulla.",
  "planning.alert.closedBookings_other":
    "Le tue {{count}} prenotazioni in quelle date sono annullate e non ti costano nulla.",
  "planning.alert.closedWaits_one": "Esci da {{count}} lista d'attesa.",
  "planning.alert.closedWaits_other": "Esci da {{count}} liste d'attesa.",
  "planning.alert.makeUpEnds_one":
    "Il tuo buono ora vale fino al {{day:dayMonth}}.",
  "planning.alert.makeUpEnds_other":
    "{{count}} dei tuoi buoni hanno una nuova scadenza, la prima il {{day:dayMonth}}.",
  "planning.alert.reopened":
    "La chiusura ({{range:range}}) è annullata e si può di nuovo prenotare.",
  "planning.alert.published":
    "{{range:range}}: pubblicata in automatico. Posti fissi prenotati: {{enrolled}}. In attesa: {{waitlisted}}. Senza lezione: {{unmatched}}.",
  "planning.chooseClassType": "Scegli un corso",
  "planning.chooseDays": "Scegli almeno un giorno",
  "planning.chooseMembers": "Scegli almeno un socio",
  "planning.classBecause": "{{gymClass:class}}: {{why}}",
  "planning.closedOn": "La palestra è chiusa {{day:weekdayDayMonth}}",
  "planning.dayOutsideWeek": "Scegli un giorno di quella settimana",
  "planning.dayPassed": "Quel giorno è già passato",
  "planning.notMonday": "La settimana inizia di lunedì",
  "planning.rangeBackwards": "L'ultimo giorno non può precedere il primo",
  "planning.rangeTooLong": "Scegli al massimo un anno",
  "planning.timePassed": "Quell'ora è già passata",
  "planning.timeSkipped":
    "L'ora {{time:time}} non esiste il {{day:full}}, perché gli orologi vanno avanti per l'ora legale",
  "planning.zoneUnknown": "Scrivi il nome di un fuso orario, come Europe/Rome",
  "planning.class.inHistory":
    "Qualcuno ha prenotato o atteso questa lezione, quindi resta nel suo storico",
  "planning.slot.alreadyIn": "Ha già il posto o è in attesa",
  "planning.slot.dayGone": "La settimana è stata pubblicata dopo quel giorno",
  "planning.slot.cancelled": "La lezione è annullata",
  "planning.substitute.same": "Scegli un'altra persona",
  "planning.type.existsRetired":
    "{{name}} è stato ritirato. Ripristinalo in Corsi",
  "planning.week.leftOut": "Lezione esclusa: {{why}}.",
  "planning.week.missing":
    "I soci non possono ancora prenotare la settimana {{range:range}}.",
  "planning.alerted_one": "Viene avvisato {{count}} socio.",
  "planning.alerted_other":
    "Vengono avvisati {{count}} soci, una volta ciascuno.",
  "planning.day.short": "{{day:weekday}} {{date}}",
  "planning.days.tapFirst": "Tocca il primo giorno.",
  "planning.days.tapLast": "Per più di un giorno, ora tocca l'ultimo.",
  "planning.keepEditing": "Continua a modificare",
  "planning.membersSeeThis": "I soci lo vedranno.",
  "planning.saveChanges": "Salva modifiche",
  "planning.field.capacity": "Posti",
  "planning.field.day": "Giorno",
  "planning.field.days": "Giorni",
  "planning.field.instructor": "Istruttore",
  "planning.field.room": "Sala",
  "planning.field.suggestions": "Suggerimenti per {{field}}",
  "planning.field.time": "Ora",
  "planning.field.type": "Corso",
  "planning.clash.instructor":
    "{{instructor}} ha già {{name}} a quell'ora ({{slot:slot}}).",
  "planning.clash.room":
    "In {{room}} c'è già {{name}} a quell'ora ({{slot:slot}}).",
  "planning.clash.twin":
    "C'è già {{name}} a quell'ora ({{slot:slot}}). Se salvi, ce ne saranno due insieme.",
  "planning.class.add": "Nuova lezione",
  "planning.class.addTitle": "Aggiungi una lezione",
  "planning.class.added": "Lezione aggiunta",
  "planning.class.audience_one":
    "{{count}} persona sarà avvisata subito: {{booked}} con il posto e {{waiting}} in attesa.",
  "planning.class.audience_other":
    "{{count}} persone saranno avvisate subito: {{booked}} con il posto e {{waiting}} in attesa.",
  "planning.class.nobody": "Nessuno è prenotato o in attesa.",
  "planning.class.edit": "Modifica lezione",
  "planning.class.editTitle": "Modifica {{name}}",
  "planning.class.changeTitle": "Modificare questa lezione?",
  "planning.class.changeAndAlert": "Modifica e avvisa",
  "planning.class.changed": "Lezione modificata",
  "planning.class.cancelThis": "Annulla questa lezione",
  "planning.class.cancelTitle": "Annullare questa lezione?",
  "planning.class.cancelIntro":
    "Tutte le prenotazioni vengono rimborsate. Non si può tornare indietro.",
  "planning.class.cancel": "Annulla lezione",
  "planning.class.keep": "Tieni la lezione",
  "planning.class.reason": "Motivo (facoltativo)",
  "planning.class.dropDraft": "Togli dalla bozza",
  "planning.class.dropTitle": "Togliere {{name}} da questa bozza?",
  "planning.class.remove": "Togli questa lezione",
  "planning.class.removeTitle": "Togliere {{name}} da questa settimana?",
  "planning.class.drop": "Togli lezione",
  "planning.class.dropped": "Lezione tolta",
  "planning.type.title": "Corsi",
  "planning.type.new": "Nuovo corso",
  "planning.type.edit": "Modifica corso",
  "planning.type.editIntro":
    "Le lezioni già in programma mantengono durata e posti.",
  "planning.type.name": "Nome",
  "planning.type.description": "Descrizione",
  "planning.type.capacity": "Posti abituali",
  "planning.type.length": "Durata, minuti",
  "planning.type.retired": "Ritirato",
  "planning.type.retiredDetail":
    "Non viene proposto per nuove lezioni. Quelle passate e in programma restano.",
  "planning.type.save": "Salva corso",
  "planning.type.saved": "{{name}}: salvato",
  "planning.template.title": "Modello",
  "planning.template.label": "Ogni nuova settimana parte da qui",
  "planning.template.empty": "Aggiungi le lezioni di ogni settimana",
  "planning.template.figures":
    "Ogni lezione mostra i soci fissi sul totale dei posti.",
  "planning.template.add": "Aggiungi al modello",
  "planning.template.saveAndAdd": "Salva e aggiungi un'altra",
  "planning.template.added_one": "{{count}} lezione aggiunta",
  "planning.template.added_other": "{{count}} lezioni aggiunte",
  "planning.template.saved": "Modello salvato",
  "planning.template.applyToBuilt": "Modifica anche le settimane già create",
  "planning.template.applyFrom": "A partire dal",
  "planning.template.changeTitle": "Modificare {{name}} ogni settimana?",
  "planning.template.change": "Modifica lezione",
  "planning.template.regularsMove_one":
    "{{count}} socio fisso la segue: {{names:list}}.",
  "planning.template.regularsMove_other":
    "{{count}} soci fissi la seguono: {{names:list}}.",
  "planning.template.builtChange_one":
    "Cambia {{count}} lezione nelle settimane già create.",
  "planning.template.builtChange_other":
    "Cambiano {{count}} lezioni nelle settimane già create.",
  "planning.template.builtStay": "Le settimane già create restano come sono.",
  "planning.template.laterFollow":
    "Ogni settimana creata da ora in poi avrà la modifica.",
  "planning.template.copy": "Copia in altri giorni",
  "planning.template.drop": "Togli dal modello",
  "planning.template.dropTitle": "Togliere {{name}} dal modello?",
  "planning.template.dropIntro":
    "{{name}}, {{slot:slot}}. Resta nelle settimane già create.",
  "planning.template.regularsEnd_one":
    "{{count}} socio fisso perde il posto fisso e viene avvisato: {{names:list}}.",
  "planning.template.regularsEnd_other":
    "{{count}} soci fissi perdono il posto fisso e vengono avvisati: {{names:list}}.",
  "planning.regulars.title": "Soci fissi",
  "planning.regulars.count_one": "{{count}} socio fisso",
  "planning.regulars.count_other": "{{count}} soci fissi",
  "planning.regulars.add": "Aggiungi soci fissi",
  "planning.regulars.addCount_one": "Aggiungi {{count}} socio fisso",
  "planning.regulars.addCount_other": "Aggiungi {{count}} soci fissi",
  "planning.regulars.added_one": "{{count}} posto fisso aggiunto",
  "planning.regulars.added_other": "{{count}} posti fissi aggiunti",
  "planning.regulars.chosen": "Scelti",
  "planning.regulars.nobodyMatches": "Nessun socio corrisponde",
  "planning.regulars.resting":
    "Non è un socio attivo, quindi il posto fisso non prenota",
  "planning.slot.title": "Posti fissi",
  "planning.slot.named": "{{name}}, {{slot:slot}}",
  "planning.slot.add": "Aggiungi un posto fisso",
  "planning.slot.addAction": "Aggiungi posto fisso",
  "planning.slot.added": "Posto fisso aggiunto",
  "planning.slot.inTemplate": "Nel modello",
  "planning.slot.unmatched":
    "Il modello non ha quella lezione a quest'ora, quindi potrebbe non prenotare nulla.",
  "planning.slot.bookPublished": "Prenota nelle settimane già pubblicate",
  "planning.slot.fromNextWeek": "Vale dalla prossima settimana pubblicata.",
  "planning.slot.books_one": "Prenota subito {{count}} posto.",
  "planning.slot.books_other": "Prenota subito {{count}} posti.",
  "planning.slot.booksNothing": "Per ora non prenota nulla.",
  "planning.slot.waits": "In attesa: {{names:list}}. {{why}}.",
  "planning.slot.skips": "Senza prenotazione: {{names:list}}. {{why}}.",
  "planning.slot.removeNamed": "Togli {{slot}}",
  "planning.slot.removeTitle": "Togliere questo posto fisso?",
  "planning.slot.removeIntro": "{{slot}}. Le prenotazioni già fatte restano.",
  "planning.slot.remove": "Togli posto fisso",
  "planning.slot.removed": "Posto fisso tolto",
  "planning.week.title": "Settimana",
  "planning.week.earlier": "Settimana precedente",
  "planning.week.later": "Settimana successiva",
  "planning.week.draft": "Bozza: i soci non la vedono",
  "planning.week.published": "Pubblicata",
  "planning.week.more": "Altro",
  "planning.week.showEarlier": "Mostra i giorni precedenti",
  "planning.week.cancelled": "Annullata",
  "planning.week.waiting": "{{waiting}} in attesa",
  "planning.week.tile": "{{time:time}} {{name}}, {{day:weekdayDay}}",
  "planning.week.taken": "Prenotati: {{taken}} su {{capacity}}",
  "planning.week.empty": "Nessuna lezione in questa settimana",
  "planning.week.neverPlanned":
    "Non era in programma nulla per questa settimana",
  "planning.week.unplanned": "Questa settimana non è ancora programmata",
  "planning.week.noTemplate":
    "Metti le lezioni abituali nel modello e ogni settimana si crea con un tocco",
  "planning.week.build": "Crea dal modello",
  "planning.week.setUpTemplate": "Prepara il modello",
  "planning.week.startEmpty": "Inizia una settimana vuota",
  "planning.week.planIt": "Programmala",
  "planning.week.publishedUntil": "Pubblicato fino al {{day:dayMonth}}.",
  "planning.week.nextGoesOut":
    "La prossima settimana esce in automatico {{when:when}}.",
  "planning.coach.own": "Le tue lezioni",
  "planning.coach.others": "Altre lezioni",
  "planning.draft.ready": "Bozza pronta",
  "planning.draft.empty":
    "Ancora nessuna lezione. Aggiungine, oppure scarta questa bozza e creala dal modello.",
  "planning.draft.discard": "Scarta bozza",
  "planning.draft.discardTitle": "Scartare questa bozza?",
  "planning.draft.discardIntro_one":
    "Viene eliminata {{count}} lezione. Il modello resta.",
  "planning.draft.discardIntro_other":
    "Vengono eliminate le sue {{count}} lezioni. Il modello resta.",
  "planning.draft.discarded": "Bozza scartata",
  "planning.publish.title": "Pubblica",
  "planning.publish.action": "Pubblica settimana",
  "planning.publish.enrolledFigure": "Prenotati",
  "planning.publish.waitlistedFigure": "In attesa",
  "planning.publish.unmatchedFigure": "Senza lezione",
  "planning.publish.enrolled": "Avranno il posto",
  "planning.publish.waitlisted": "Andranno in lista d'attesa",
  "planning.publish.skipped": "Resteranno senza posto",
  "planning.publish.unmatched": "Posti fissi senza lezione",
  "planning.publish.noSlots":
    "Nessuno ha un posto fisso. I soci potranno prenotare appena pubblichi.",
  "planning.publish.already": "Questa settimana è pubblicata",
  "planning.publish.done": "Settimana pubblicata",
  "planning.publish.result":
    "Prenotati: {{enrolled}}. In attesa: {{waitlisted}}.",
  "planning.auto.title": "Pubblica in automatico",
  "planning.auto.intro":
    "Ogni lunedì alle {{time:time}} una nuova settimana viene creata dal modello e pubblicata. Se hai preparato una bozza, esce così com'è.",
  "planning.auto.ahead": "Con quanto anticipo",
  "planning.auto.off": "No",
  "planning.auto.weeks_one": "{{count}} settimana",
  "planning.auto.weeks_other": "{{count}} settimane",
  "planning.auto.onHint":
    "Le settimane mancanti escono subito, o al mattino se è notte.",
  "planning.auto.offHint":
    "Pubblichi tu ogni settimana, e ti avvisiamo se manca la prossima.",
  "planning.closure.title": "Chiudi date",
  "planning.closure.reason": "Motivo",
  "planning.closure.extend": "Proroga tutti gli abbonamenti",
  "planning.closure.extendDetail": "Di tanti giorni quanti ne dura la chiusura",
  "planning.closure.action": "Chiudi {{range:range}}",
  "planning.closure.classes_one": "Viene annullata {{count}} lezione.",
  "planning.closure.classes_other": "Vengono annullate {{count}} lezioni.",
  "planning.closure.refunds_one": "Viene rimborsata {{count}} prenotazione.",
  "planning.closure.refunds_other":
    "Vengono rimborsate {{count}} prenotazioni.",
  "planning.closure.extended_one": "Viene prorogato {{count}} abbonamento.",
  "planning.closure.extended_other": "Vengono prorogati {{count}} abbonamenti.",
  "planning.closure.done": "Chiusura: {{range:range}}",
  "planning.closure.coming": "Chiusure previste",
  "planning.reopen.action": "Riapri",
  "planning.reopen.named": "Riapri {{range:range}}",
  "planning.reopen.title": "Riaprire {{range:range}}?",
  "planning.reopen.classes_one":
    "Torna {{count}} lezione. Chi l'aveva prenotata deve prenotare di nuovo.",
  "planning.reopen.classes_other":
    "Tornano {{count}} lezioni. Chi le aveva prenotate deve prenotare di nuovo.",
  "planning.reopen.enrolled_one":
    "I soci fissi riavranno {{count}} posto senza fare nulla.",
  "planning.reopen.enrolled_other":
    "I soci fissi riavranno {{count}} posti senza fare nulla.",
  "planning.reopen.shortened_one":
    "{{count}} abbonamento perde la proroga di quei giorni.",
  "planning.reopen.shortened_other":
    "{{count}} abbonamenti perdono la proroga di quei giorni.",
  "planning.reopen.dayOutside": "Scegli uno dei giorni di chiusura",
  "planning.reopen.firstDay": "Riapri dal",
  "planning.reopen.done": "Quei giorni sono di nuovo aperti",
  "planning.substitute.title": "Sostituzione",
  "planning.substitute.noInstructors":
    "Nessuna lezione del modello o di questa settimana ha ancora un istruttore.",
  "planning.substitute.away": "Chi è assente",
  "planning.substitute.substitute": "Sostituto",
  "planning.substitute.action": "Sostituisci e avvisa",
  "planning.substitute.classes_one":
    "Cambia subito {{count}} lezione. Vale anche per le settimane create dopo.",
  "planning.substitute.classes_other":
    "Cambiano subito {{count}} lezioni. Vale anche per le settimane create dopo.",
  "planning.substitute.someClash":
    "{{substitute}} sarebbe in due posti insieme.",
  "planning.substitute.clash": "{{substitute}} ha già una lezione a quell'ora",
  "planning.substitute.done_one": "{{substitute}} prende {{count}} lezione",
  "planning.substitute.done_other": "{{substitute}} prende {{count}} lezioni",
  "planning.substitute.standing": "Sostituzioni previste",
  "planning.substitute.who": "{{substitute}} al posto di {{instructor}}",
  "planning.substitute.endNamed":
    "Termina la sostituzione di {{instructor}} con {{substitute}}",
  "planning.substitute.endTitle": "Terminare questa sostituzione?",
  "planning.substitute.endIntro":
    "Le settimane create da ora avranno il solito istruttore. Le lezioni già modificate restano così.",
  "planning.substitute.end": "Termina sostituzione",
  "planning.substitute.ended": "Sostituzione terminata",
  "planning.announce.title": "Annuncio",
  "planning.announce.text": "Messaggio",
  "planning.announce.textHint": "Può comparire sulla schermata di blocco.",
  "planning.announce.until": "In Orario fino al",
  "planning.announce.action": "Invia a tutti",
  "planning.announce.done": "Annuncio inviato",
  "planning.announce.shownUntil": "In Orario fino al {{until:dayMonth}}",
  "planning.announce.withdraw": "Ritira",
  "planning.announce.withdrawTitle": "Ritirare questo annuncio?",
  "planning.announce.withdrawIntro":
    "«{{text}}» sparisce da Orario. Gli avvisi già inviati restano.",
  "planning.announce.withdrawn": "Annuncio ritirato",
  "planning.setUp.title": "Configura la tua palestra",
  "planning.setUp.list": "Primi passi",
  "planning.setUp.left_one": "Manca {{count}} passo",
  "planning.setUp.left_other": "Mancano {{count}} passi",
  "planning.setUp.gym": "Conferma nome e fuso orario",
  "planning.setUp.template": "Inserisci l'orario settimanale",
  "planning.setUp.members": "Aggiungi o importa i soci",
  "planning.setUp.week": "Crea e pubblica la prima settimana",
  "planning.gym.title": "Nome e fuso orario",
  "planning.gym.intro":
    "I soci vedono questo nome, e gli orari delle lezioni sono in questo fuso.",
  "planning.gym.confirm": "Conferma",
  "planning.gym.name": "Nome della palestra",
  "planning.gym.zone": "Fuso orario",
  "planning.gym.nowThere": "Lì è {{now}}.",
  "planning.gym.useZone": "Usa {{zone}}",
  "planning.gym.zoneSearch": "Cerca un fuso",
  "planning.gym.zoneSearchHint":
    "Prova con la grande città più vicina, con il nome inglese.",
  "planning.gym.zoneNotFound":
    "Nessun fuso corrisponde. Prova con la capitale del tuo paese.",
  "planning.gym.zoneMoves_one":
    "{{count}} prossima lezione mantiene il suo orario, ora nel nuovo fuso, e i promemoria la seguono. Le lezioni passate non cambiano.",
  "planning.gym.zoneMoves_other":
    "{{count}} prossime lezioni mantengono il loro orario, ora nel nuovo fuso, e i promemoria le seguono. Le lezioni passate non cambiano.",
  "planning.gym.zoneKeeps_other":
    "{{count}} lezioni, da {{gymClass:class}} in poi, non possono essere alla loro ora nel nuovo fuso, quindi iniziano quando era previsto.",
  "planning.gym.zoneKeeps_one":
    "{{gymClass:class}} non può essere a quell'ora nel nuovo fuso, quindi inizia quando era previsto.",
};
