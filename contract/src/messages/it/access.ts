import type { access as english } from "../en/access";
import type { Translation } from "../types";

export const access: Translation<typeof english> = {
  "refusal.BAD_CREDENTIALS": "E-mail e password non corrispondono",
  "refusal.TOKEN_INVALID": "Accedi per continuare",
  "refusal.SIGNED_OUT": "Il tuo accesso su questo dispositivo è stato chiuso",
  "refusal.ACCOUNT_INACTIVE": "Chiedi l'accesso in reception",
  "refusal.TEMPORARY_PASSWORD_EXPIRED":
    "La tua password temporanea è scaduta. Chiedine una nuova in reception",
  "refusal.PASSWORD_CHANGE_REQUIRED": "Scegli una password tua per continuare",
  "refusal.WRONG_PASSWORD": "Questa non è la tua password attuale",
  "refusal.EMAIL_TAKEN": "Qualcuno ha già questo indirizzo e-mail",
  "refusal.LAST_STAFF":
    "La palestra ha bisogno di almeno un account dello staff attivo",
  "refusal.MEMBER_ACTIVE": "Prima disattiva questo socio",
  "refusal.MEMBER_ERASED":
    "I dati personali di questo socio sono stati cancellati",
  "refusal.MEMBER_INACTIVE": "Questo socio è disattivato",
  "refusal.SECOND_FACTOR_REQUIRED":
    "Inserisci il codice della tua app di autenticazione",
  "refusal.TEMPORARY_PASSWORD_IN_USE":
    "Questa password temporanea è già in uso su un altro dispositivo. Scegli lì una password tua, poi usala per accedere qui. Se quel dispositivo non è tuo, chiedine una nuova in reception",
  "refusal.SECOND_FACTOR_SETUP_REQUIRED":
    "Configura la verifica in due passaggi per continuare",
  "refusal.PASSWORD_NEEDED": "Inserisci di nuovo la password per farlo",
  "refusal.SECOND_FACTOR_ON": "La verifica in due passaggi è già attiva",
  "refusal.SECOND_FACTOR_OFF": "La verifica in due passaggi non è configurata",
  "refusal.SECOND_FACTOR_MANDATORY":
    "La palestra richiede allo staff la verifica in due passaggi",
  "refusal.NO_EMAIL": "Una password ha bisogno di un indirizzo e-mail",
  "refusal.NO_SIGN_IN": "Prima dai l'accesso a questo socio",
  "refusal.HAS_SIGN_IN":
    "Questo socio ha già l'accesso. Reimpostalo se ha bisogno di una nuova password",
  "signedOut.signed_out": "Hai chiuso l'accesso",
  "signedOut.other_device":
    "Questo dispositivo è stato disconnesso da un altro dei tuoi",
  "signedOut.password_changed":
    "La tua password è stata cambiata su un altro dispositivo. Accedi con quella nuova",
  "signedOut.reset":
    "La palestra ha reimpostato la tua password. Accedi con quella temporanea che ti ha dato",
  "signedOut.staff": "La palestra ha disconnesso tutti i tuoi dispositivi",
  "signedOut.deactivated":
    "Il tuo accesso era stato disattivato. Accedi di nuovo",
  "signedOut.access_removed":
    "La palestra ha tolto il tuo accesso. Chiedi in reception",
  "signedOut.slip_used":
    "La tua password temporanea è stata usata su un altro dispositivo. Se non eri tu, chiedine una nuova in reception",
  "signedOut.restored":
    "La palestra ha ripristinato un backup. Accedi di nuovo",
  "signedOut.token_reused":
    "Questo dispositivo è stato disconnesso per proteggere il tuo account. Accedi di nuovo",
  "signedOut.lapsed": "È passato troppo tempo. Accedi di nuovo",
  "notice.new_device": "Nuovo accesso",
  "notice.account_changed": "Il tuo account",
  "notice.deletion_asked": "Richiesta di cancellazione",
  "access.newDevice":
    "Qualcuno ha fatto accesso al tuo account da {{device}}, {{when:when}}. Se non eri tu, cambia la password.",
  "access.newUnnamedDevice":
    "Qualcuno ha fatto accesso al tuo account da un nuovo dispositivo, {{when:when}}. Se non eri tu, cambia la password.",
  "access.emailAlert":
    "La palestra ha cambiato il tuo indirizzo e-mail. D'ora in poi accedi con {{email}}.",
  "access.roleAlert.member": "Ora il tuo è un account da socio.",
  "access.roleAlert.coach":
    "Ora il tuo è un account da coach. Se avevi dei posti, ti sono stati rimborsati.",
  "access.roleAlert.staff":
    "Ora il tuo è un account dello staff. Se avevi dei posti, ti sono stati rimborsati.",
  "access.closedByDeactivation": "L'account è stato disattivato",
  "access.closedByRole": "L'account non è più di un socio",
  "access.clockInDoubt":
    "Il server della palestra ha la data sbagliata. Riprova più tardi",
  "access.erasedName": "Socio cancellato",
  "access.emailTakenBy": "{{name}} ha già questo indirizzo e-mail",
  "access.roleNeedsEmail": "Staff e coach devono avere un indirizzo e-mail",
  "access.endsBeforeStart": "La fine non può venire prima dell'inizio",
  "access.enterEmail": "Inserisci il tuo indirizzo e-mail",
  "access.waitSeconds_one":
    "Troppi tentativi. Aspetta {{count}} secondo e riprova",
  "access.waitSeconds_other":
    "Troppi tentativi. Aspetta {{count}} secondi e riprova",
  "access.waitMinutes_one":
    "Troppi tentativi. Aspetta {{count}} minuto e riprova",
  "access.waitMinutes_other":
    "Troppi tentativi. Aspetta {{count}} minuti e riprova",
  "password.enter": "Inserisci la password",
  "password.enterCurrent": "Inserisci la password attuale",
  "password.tooShort": "Usa almeno {{min}} caratteri",
  "password.common": "È una delle password più comuni. Scegline un'altra",
  "password.breached":
    "Questa password è trapelata da altri siti. Scegline un'altra",
  "password.repeats": "Pochi caratteri ripetuti sono facili da indovinare",
  "password.guessable":
    "È facile da indovinare, come le password più comuni. Prova con alcune parole senza legame tra loro",
  "password.personal":
    "Una password fatta con il tuo nome o la tua e-mail è facile da indovinare",
  "password.gymName":
    "Una password fatta con il nome della palestra è facile da indovinare",
  "password.isTemporary": "Questa è la password temporanea. Scegline una tua",
  "password.isCurrent": "Questa è la tua password attuale. Scegline un'altra",
  "factor.enterCode": "Inserisci il codice",
  "factor.wrongCode":
    "Il codice è sbagliato o è già stato usato. Prova con il successivo",
  "deletion.alert":
    "Qualcuno ha chiesto di cancellare il proprio account. Lo trovi in cima a Soci.",
  "deletion.closedAlert":
    "La palestra ha chiuso la tua richiesta senza cancellare l'account. Se non te lo aspettavi, chiedi in reception.",
  "role.member": "Socio",
  "role.coach": "Coach",
  "role.staff": "Staff",
  "access.fullName": "Nome e cognome",
  "access.email": "E-mail",
  "access.temporaryPassword": "Password temporanea",
  "slip.heading": "{{gym}}: accesso per {{name}}",
  "slip.scan":
    "Inquadra il codice con la fotocamera del telefono per accedere.",
  "slip.where": "Usa l'app della palestra o apri {{address}}",
  "slip.email": "E-mail: {{email}}",
  "slip.password": "Password temporanea: {{password}}",
  "slip.deadline_one":
    "Accedi entro {{count}} giorno e scegli una password tua.",
  "slip.deadline_other":
    "Accedi entro {{count}} giorni e scegli una password tua.",
  "slip.link": "Oppure accedi con un tocco: {{link}}",
  "slip.linkHeading": "Link di accesso",
  "slip.printAll": "Stampa i fogli di accesso",
  "slip.saveText": "Salva o condividi i fogli",
  "slip.saveCsv": "Salva come CSV",
  "history.account": "Account",
  "history.change": "{{from}} → {{to}}",
  "history.nothing": "Niente",
  "history.created": "Account creato",
  "history.imported": "Importato da un elenco",
  "history.reset": "Accesso reimpostato",
  "history.signed_out_everywhere": "Dispositivi disconnessi",
  "history.name_changed": "Nome corretto",
  "history.email_changed": "E-mail corretta",
  "history.made_staff": "Passaggio allo staff",
  "history.made_coach": "Passaggio a coach",
  "history.made_member": "Passaggio a socio",
  "history.deactivated": "Account disattivato",
  "history.reactivated": "Account riattivato",
  "history.erased": "Dati personali cancellati",
  "history.password_chosen": "Password scelta",
  "history.suspended": "Abbonamento sospeso",
  "history.resumed": "Abbonamento ripreso",
  "history.end_date_changed": "Data di fine corretta",
  "history.start_date_changed": "Data di inizio corretta",
  "history.plan_changed": "Piano cambiato",
  "history.renewed": "Abbonamento rinnovato",
  "history.extended": "Abbonamento prolungato",
  "history.extension_taken_back": "Proroga ritirata",
  "history.paused": "Pausa aggiunta",
  "history.pause_changed": "Pausa modificata",
  "history.pause_removed": "Pausa eliminata",
  "history.phone_changed": "Telefono cambiato",
  "history.note_changed": "Nota modificata",
  "history.instructor_changed": "Nome in orario cambiato",
  "history.access_given": "Accesso dato",
  "history.second_factor_on": "Verifica in due passaggi attivata",
  "history.second_factor_off": "Verifica in due passaggi disattivata",
  "history.recovery_codes_renewed": "Nuovi codici di emergenza",
  "history.recovery_code_used": "Codice di emergenza usato",
  "history.deletion_asked": "Cancellazione richiesta",
  "history.deletion_dropped": "Richiesta di cancellazione chiusa",
  "history.other": "Account modificato",
  "access.password": "Password",
  "access.phone": "Telefono",
  "access.note": "Nota",
  "access.noteHint": "La vede solo lo staff.",
  "access.role": "Ruolo",
  "access.instructor": "Nome in orario",
  "access.instructorHint": "Vedrà per prime le lezioni di questo istruttore.",
  "access.instructors": "Istruttori del modello",
  "access.ownClasses": "Le sue lezioni",
  "access.emailHint": "Accede con questo indirizzo.",
  "access.ownEmailHint": "Accedi con questo indirizzo.",
  "access.emailOptional":
    "Accede con questo indirizzo. Se non ne ha uno, prenota la reception.",
  "access.continue": "Continua",
  "access.signOut": "Esci",
  "access.signOutAnyway": "Esci comunque",
  "access.passwordFirstTitle": "Scegli prima una password?",
  "access.passwordFirstIntro":
    "Senza, ti serve il foglio di accesso per rientrare, e chi lo trova può accedere al posto tuo.",
  "access.passwordFirst": "Scegli una password",
  "access.yourAccount": "Il tuo account",
  "access.thisApp": "Questa app",
  "access.version": "Versione",
  "access.unknownVersion": "Sconosciuta",
  "access.crashReports": "Invia rapporti di errore",
  "access.crashReportsDetail": "Anonimi, e solo alla palestra",
  "access.details": "Dati",
  "access.section": "Accesso",
  "access.status": "Stato",
  "access.lastsUntil": "La password vale fino a {{when:when}}",
  "access.lastSignIn": "Ultimo accesso",
  "access.never": "Mai",
  "access.nameAndEmail": "Nome ed e-mail",
  "access.phoneAndNote": "Telefono e nota",
  "access.noEmail": "Nessuna e-mail",
  "access.detailsSaved": "Dati salvati",
  "access.losesSignIn":
    "Senza indirizzo, i suoi dispositivi vengono disconnessi e non potrà accedere. La reception potrà ancora fare le sue prenotazioni.",
  "access.give": "Dai l'accesso",
  "access.giveTitle": "Dai l'accesso a {{name}}",
  "access.giveAndShow": "Dai l'accesso e mostra la password",
  "access.roleTitle": "Ruolo di {{name}}",
  "access.ownRoleTitle": "Il tuo ruolo",
  "access.changeRole": "Cambia ruolo",
  "access.roleChanged": "Ruolo cambiato",
  "access.joinsWarning":
    "Solo i soci hanno posti, quindi i suoi posti fissi restano fermi. Il saldo rimane. Se la sua password è corta, dovrà sceglierne una più lunga.",
  "access.ownRoleWarning":
    "Perdi subito le schermate dello staff, e solo un collega può ridartele.",
  "role.member.can": "Prenota le proprie lezioni.",
  "role.coach.can":
    "Vede la settimana e chi c'è a ogni lezione, segna le presenze e aggiunge chi arriva senza prenotazione.",
  "role.staff.can": "Vede e modifica tutto, anche l'accesso degli altri.",
  "accessState.deactivated": "Disattivato",
  "accessState.noSignIn": "Senza accesso",
  "accessState.active": "Attivo",
  "accessState.expired": "Password temporanea scaduta",
  "accessState.neverSignedIn": "Mai un accesso",
  "accessState.temporary": "Password temporanea, scade: {{day:dayMonth}}",
  "signIn.subtitle": "Accedi per prenotare le tue lezioni",
  "signIn.action": "Accedi",
  "signIn.accessEnded":
    "Il tuo accesso è terminato. Chiedi l'accesso in reception",
  "signIn.alreadyIn": "Hai già fatto l'accesso",
  "signIn.switchTitle": "Cambiare account?",
  "signIn.switchIntro":
    "Questo link accede come {{email}}. Se lo usi, {{name}} esce da questo dispositivo.",
  "signIn.switch": "Cambia account",
  "signIn.stay": "Resta con questo account",
  "password.current": "Password attuale",
  "password.new": "Nuova password",
  "password.yours": "La tua password",
  "password.hint":
    "Almeno {{min}} caratteri. Vanno bene alcune parole senza legame tra loro.",
  "password.choose": "Scegli la tua password",
  "password.chooseIntro":
    "La userai per accedere con {{email}}. Quella temporanea vale solo su questo dispositivo e scade il giorno {{day:dayMonth}}.",
  "password.change": "Cambia password",
  "password.changeIntro": "Gli altri tuoi dispositivi verranno disconnessi.",
  "password.save": "Salva password",
  "password.saved": "Password salvata",
  "password.changed":
    "Password cambiata. Gli altri tuoi dispositivi sono disconnessi",
  "password.whyExpired":
    "Quella temporanea è scaduta. Se esci ora, dovrai chiederne una nuova in reception.",
  "password.whyTemporary":
    "Il tuo account vede i dati di altre persone, quindi serve una password che conosci solo tu.",
  "password.whyShort":
    "Ora il tuo account vede i dati di altre persone, quindi serve una password più lunga.",
  "password.confirmTitle": "Conferma che sei tu",
  "password.confirmIntro":
    "Per questa modifica serve la tua password. Non ti verrà richiesta per dieci minuti.",
  "factor.title": "Verifica in due passaggi",
  "factor.on": "Attiva",
  "factor.off": "No",
  "factor.recommended": "Consigliata a chi lavora in palestra",
  "factor.urge":
    "La tua password apre i dati di tutti i soci. Aggiungi il codice di un'app di autenticazione, così rubarla non basta.",
  "factor.whyRequired":
    "La palestra la richiede allo staff. Ti servirà un'app di autenticazione sul telefono.",
  "factor.setUp": "Configura la verifica",
  "factor.intro":
    "Per accedere servirà anche il codice di un'app di autenticazione sul tuo telefono. Inserisci la password per iniziare.",
  "factor.linkTitle": "Aggiungila alla tua app",
  "factor.linkIntro":
    "Inquadra il QR con un'app di autenticazione, o digita lì la chiave. Poi inserisci qui il codice che mostra.",
  "factor.qr": "Codice QR per un'app di autenticazione",
  "factor.openApp": "Apri nell'app di autenticazione",
  "factor.noApp":
    "Nessuna app di autenticazione trovata. Installane una o copia la chiave",
  "factor.key": "Chiave",
  "factor.code": "Codice",
  "factor.codeHint": "Le sei cifre della tua app di autenticazione.",
  "factor.signInHint":
    "Inserisci le sei cifre della tua app di autenticazione o uno dei tuoi codici di emergenza.",
  "factor.turnOn": "Attiva",
  "factor.isOn": "La verifica in due passaggi è attiva",
  "factor.isOff": "Verifica in due passaggi disattivata",
  "factor.codesLeft_one": "Ti resta {{count}} codice di emergenza.",
  "factor.codesLeft_other": "Ti restano {{count}} codici di emergenza.",
  "factor.newCodes": "Nuovi codici di emergenza",
  "factor.newCodesIntro": "Quelli che hai ora smetteranno di funzionare.",
  "factor.turnOff": "Disattiva",
  "factor.turnOffTitle": "Disattivare la verifica in due passaggi?",
  "factor.turnOffIntro": "Per accedere basterà la tua password.",
  "factor.codesTitle": "Conserva i codici di emergenza",
  "factor.codesIntro":
    "Se perdi il telefono, ognuno ti fa accedere una volta. Vengono mostrati solo ora. Non tenerli su quel telefono.",
  "factor.codes": "Codici di emergenza",
  "factor.codesFile":
    "{{gym}}: codici di emergenza. Ognuno vale una volta, insieme alla tua password.",
  "factor.codesGone": "I codici non potranno essere mostrati di nuovo.",
  "factor.saveCodes": "Salva in un file",
  "factor.codesKept": "Li ho conservati",
  "factor.requireRow": "Due passaggi obbligatori per lo staff",
  "factor.requireTitle": "Richiedere allo staff la verifica in due passaggi?",
  "factor.requireIntro":
    "Chi non ce l'ha dovrà configurarla prima di fare altro.",
  "factor.requireIntroWithoutOwn":
    "Chi non ce l'ha dovrà configurarla prima di fare altro. Anche tu, subito.",
  "factor.require": "Richiedila",
  "factor.unrequireTitle": "Non richiedere più la verifica in due passaggi?",
  "factor.unrequireIntro": "Chi ce l'ha la mantiene finché non la disattiva.",
  "factor.unrequire": "Non richiederla più",
  "devices.title": "Dispositivi connessi",
  "devices.unnamed": "Dispositivo senza nome",
  "devices.this": "Questo dispositivo",
  "devices.lastUsed": "Ultimo uso: {{when:when}}",
  "devices.since": "Da: {{when:when}}",
  "devices.signOutThis": "Esci da questo dispositivo",
  "devices.signOutNamed": "Disconnetti {{name}}",
  "devices.signedOut": "Disconnesso",
  "devices.isSignedOut": "{{name}}: dispositivo disconnesso",
  "devices.others": "Disconnetti gli altri",
  "devices.othersTitle": "Disconnettere gli altri tuoi dispositivi?",
  "devices.othersIntro":
    "Resta connesso solo questo. La tua password funziona ancora.",
  "devices.advice":
    "Se non ne riconosci uno, cambia la password. Così tutti gli altri vengono disconnessi.",
  "newMember.title.member": "Nuovo socio",
  "newMember.title.coach": "Nuovo coach",
  "newMember.title.staff": "Nuovo account dello staff",
  "newMember.membership": "Abbonamento",
  "newMember.sessions": "Ingressi",
  "newMember.starts": "Inizio",
  "newMember.ends": "Fine",
  "newMember.create": "Crea e mostra la password",
  "newMember.createWithout": "Crea senza accesso",
  "newMember.added": "Socio aggiunto senza accesso: {{name}}",
  "newMember.openHolder": "Apri quel socio",
  "newMember.passwordPlaceholder": "Creata in automatico",
  "newMember.passwordHint": "Lasciala vuota per averne una facile da dettare.",
  "handover.title": "Accesso per {{name}}",
  "handover.intro":
    "La password viene mostrata solo ora. Vale su un dispositivo e scade il giorno {{day:dayMonth}}.",
  "handover.notShown":
    "Il tentativo precedente è riuscito, e la sua password è già stata usata o sostituita. Reimposta l'accesso se ne serve ancora una.",
  "handover.qr": "Codice QR per accedere",
  "handover.scan":
    "La fotocamera del suo telefono apre l'app, con l'accesso già fatto.",
  "handover.localAddress":
    "Questo codice porta a {{address}}, che si apre solo su questo computer. Apri l'app all'indirizzo della palestra per averne uno che funzioni su un telefono.",
  "handover.print": "Stampa",
  "handover.share": "Condividi",
  "handover.copy": "Copia",
  "handover.copied": "Copiato",
  "handover.signedIn": "{{name}} ha fatto l'accesso.",
  "handover.closeTitle": "Chiudere davvero?",
  "handover.closeIntro": "La password non potrà essere mostrata di nuovo.",
  "handover.goBack": "Torna indietro",
  "commitments.bookings_one": "{{count}} prenotazione annullata e rimborsata",
  "commitments.bookings_other": "{{count}} prenotazioni annullate e rimborsate",
  "commitments.waitlistEntries_one": "Esce da {{count}} lista d'attesa",
  "commitments.waitlistEntries_other": "Esce da {{count}} liste d'attesa",
  "commitments.requests_one": "{{count}} richiesta chiusa",
  "commitments.requests_other": "{{count}} richieste chiuse",
  "commitments.devices_one": "{{count}} dispositivo disconnesso",
  "commitments.devices_other": "{{count}} dispositivi disconnessi",
  "reset.row": "Reimposta l'accesso",
  "reset.title": "Reimpostare la password di {{name}}?",
  "reset.intro":
    "Prima controlla chi lo chiede. La sua password smette di funzionare e ne ricevi una temporanea da consegnare.",
  "reset.introWithFactor":
    "Prima controlla chi lo chiede. La sua password smette di funzionare, la verifica in due passaggi si disattiva e ricevi una password temporanea da consegnare.",
  "reset.action": "Reimposta password",
  "everywhere.title": "Disconnettere tutti i dispositivi di {{name}}?",
  "everywhere.ownTitle": "Disconnettere tutti i tuoi dispositivi?",
  "everywhere.intro":
    "La sua password funziona ancora. Per un telefono perso o condiviso.",
  "everywhere.ownIntro": "Anche questo. La tua password funziona ancora.",
  "everywhere.action": "Disconnetti i dispositivi",
  "everyone.title": "Disconnettere tutti?",
  "everyone.intro_one":
    "{{count}} persona dovrà accedere di nuovo e fino ad allora non riceverà avvisi. Le password funzionano ancora. Questo dispositivo resta connesso.",
  "everyone.intro_other":
    "{{count}} persone dovranno accedere di nuovo e fino ad allora non riceveranno avvisi. Le password funzionano ancora. Questo dispositivo resta connesso.",
  "everyone.action": "Disconnetti tutti",
  "deactivate.title": "Disattivare {{name}}?",
  "deactivate.ownTitle": "Disattivare il tuo account?",
  "deactivate.intro":
    "Perde subito l'accesso. Con la riattivazione tornano l'accesso e il saldo, ma non i posti.",
  "deactivate.ownIntro":
    "Esci subito, e solo un collega può ridarti l'accesso.",
  "deactivate.action": "Disattiva",
  "deactivate.done": "Account di {{name}} disattivato",
  "reactivate.title": "Riattivare {{name}}?",
  "reactivate.intro":
    "Potrà accedere di nuovo, con il saldo che aveva. Le prenotazioni disdette non tornano.",
  "reactivate.introExpired":
    "La sua password temporanea è scaduta, quindi non potrà accedere finché non la reimposti. Puoi farlo subito dopo. Il saldo resta com'era.",
  "reactivate.introNoSignIn":
    "La reception potrà di nuovo fare le sue prenotazioni, con il saldo che aveva. Non ha accesso all'app.",
  "reactivate.action": "Riattiva",
  "reactivate.canSignIn": "{{name}} può accedere di nuovo",
  "reactivate.done": "Account di {{name}} riattivato",
  "erase.row": "Cancella i dati personali",
  "erase.title": "Cancellare i dati di {{name}}?",
  "erase.intro":
    "Nome, e-mail, telefono, note e avvisi vengono cancellati, e il saldo non si potrà più usare. Non si può tornare indietro.",
  "erase.action": "Cancella per sempre",
  "deletion.ask": "Chiedi di cancellare l'account",
  "deletion.askTitle": "Chiedere alla palestra di cancellare il tuo account?",
  "deletion.askIntro":
    "Lo staff riceve la tua richiesta. Quando cancella l'account, nome, recapiti e note spariscono per sempre, insieme alle prenotazioni e agli ingressi che ti restano.",
  "deletion.send": "Invia richiesta",
  "deletion.sent": "Richiesta inviata alla palestra",
  "deletion.pending": "Cancellazione richiesta",
  "deletion.askedOn":
    "Richiesta del giorno {{day:dayMonth}}. Puoi ancora ritirarla.",
  "deletion.withdrawTitle": "Tenere il tuo account?",
  "deletion.withdrawIntro": "Così ritiri la richiesta di cancellazione.",
  "deletion.withdraw": "Tieni il mio account",
  "deletion.withdrawn": "Richiesta ritirata",
  "deletion.waiting_one":
    "{{count}} persona ha chiesto di cancellare il proprio account.",
  "deletion.waiting_other":
    "{{count}} persone hanno chiesto di cancellare il proprio account.",
  "deletion.open": "Apri {{name}}",
  "deletion.forStaff":
    "Il giorno {{day:dayMonth}} ha chiesto di cancellare l'account. Disattivalo, poi cancella i dati personali.",
  "deletion.close": "Chiudi senza cancellare",
  "deletion.closeTitle": "Chiudere questa richiesta?",
  "deletion.closeIntro":
    "Non viene cancellato nulla, e {{name}} riceve un avviso.",
  "privacy.title": "Privacy",
  "privacy.label": "Cosa viene conservato, dove e per quanto",
  "privacy.pageTitle": "{{gym}}: privacy",
  "privacy.intro":
    "{{gym}} conserva i tuoi dati sul proprio server e li usa solo per gestire lezioni e abbonamenti. Non ci sono tracciamento, pubblicità né dati di pagamento.",
  "privacy.rightsTitle": "Vedere, correggere e cancellare",
  "privacy.rights":
    "Chiedi in reception di vedere o correggere i dati che ti riguardano. Per far cancellare l'account, chiedilo lì, oppure accedi e scegli Chiedi di cancellare l'account, sotto Il tuo account.",
  "privacy.openApp": "Apri l'app",
  "privacy.account.what": "Il tuo account",
  "privacy.account.detail":
    "Nome, e-mail, telefono, lingua, un hash della password, e la chiave e l'hash dei codici di emergenza della verifica in due passaggi. Ogni modifica all'account, con chi l'ha fatta e i valori vecchio e nuovo.",
  "privacy.account.kept":
    "Sul server della palestra, finché la palestra non lo cancella.",
  "privacy.note.what": "La nota della reception",
  "privacy.note.detail":
    "Lo staff può tenere una nota su di te, che nell'app non vede nessun altro.",
  "privacy.note.kept":
    "Sul server della palestra, finché la palestra non cancella il tuo account.",
  "privacy.training.what": "La tua attività",
  "privacy.training.detail":
    "Abbonamento, pause, prenotazioni, presenze, liste d'attesa, buoni, posti fissi e richieste con le loro note. Lo staff può leggerli. Un coach vede i nomi di ogni lezione.",
  "privacy.training.kept":
    "Sul server della palestra. Cancellando l'account, ne vengono tolti il tuo nome e le tue note.",
  "privacy.signIns.what": "I tuoi accessi",
  "privacy.signIns.detail":
    "Modello, versione dell'app e ultimo uso di ogni dispositivo, e l'hash di una chiave casuale con cui il server lo riconosce. Nessun indirizzo di rete.",
  "privacy.signIns.kept":
    "Sul server della palestra, fino a 180 giorni dopo l'ultimo uso. L'hash resta finché l'account non viene cancellato.",
  "privacy.alerts.what": "Avvisi",
  "privacy.alerts.detail":
    "Gli avvisi che ti sono stati inviati, se ognuno è stato visto o è arrivato a un telefono, e per quali lezioni un browser ha ricevuto un promemoria.",
  "privacy.alerts.kept":
    "Sul server della palestra, per 90 giorni. La traccia di un promemoria sparisce un giorno dopo la lezione.",
  "privacy.push.what": "Avvisi ad app chiusa",
  "privacy.push.detail":
    "Con gli avvisi attivi, la palestra conserva l'indirizzo push del tuo dispositivo. Un avviso a un browser è cifrato e passa dal servizio del suo produttore, che vede quando è stato inviato e l'indirizzo web della palestra, ma non il testo. Se la palestra usa un server di inoltro, un avviso all'app del telefono passa da Apple o Google, che possono leggerlo. Note e motivi non sono mai in un push.",
  "privacy.push.kept": "L'indirizzo push viene cancellato quando esci.",
  "privacy.retries.what": "Nuovi tentativi e password sbagliate",
  "privacy.retries.detail":
    "La risposta a ogni modifica che fai, perché un nuovo tentativo non faccia nulla due volte. Conteggi di accessi e password sbagliate, sotto un hash dell'e-mail e della rete.",
  "privacy.retries.kept": "Sul server della palestra, per 2 giorni.",
  "privacy.crashes.what": "Rapporti di errore",
  "privacy.crashes.detail":
    "L'errore, la versione dell'app e il giorno. Nulla che dica chi l'ha inviato. Puoi disattivarli.",
  "privacy.crashes.kept": "Sul server della palestra, per 30 giorni.",
  "privacy.backups.what": "Backup",
  "privacy.backups.detail": "Copie di tutto quanto sopra.",
  "privacy.backups.kept":
    "Quelli giornalieri per 7 giorni, i settimanali per 4 settimane e i mensili per 6 mesi, quindi una persona cancellata sparisce da tutti entro 6 mesi. Le copie fatte a mano, o prima di un aggiornamento o di un ripristino, restano finché la palestra non le elimina.",
  "privacy.device.what": "Sul tuo dispositivo",
  "privacy.device.detail":
    "Il tuo accesso, una copia del tuo orario da usare offline, promemoria ed eventi del calendario.",
  "privacy.device.kept":
    "Finché non esci. Poi restano la tua e-mail, la lingua e la chiave casuale del dispositivo.",
};
