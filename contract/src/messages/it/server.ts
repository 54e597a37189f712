import type { server as english } from "../en/server";
import type { Translation } from "../types";

export const server: Translation<typeof english> = {
  "refusal.TOO_LARGE": "È troppo grande per essere inviato",
  "refusal.TOO_MANY_ATTEMPTS": "Troppi tentativi. Aspetta un po', poi riprova",
  "refusal.SERVER_FAULT": "Qualcosa è andato storto sul server della palestra",
  "refusal.UNAVAILABLE":
    "Il server della palestra non può farlo adesso. Riprova tra poco",
  "server.bodyTooLarge": "Una chiamata può essere al massimo di 64 kB",
  "server.bodyTooDeep":
    "Una chiamata può avere al massimo {{max}} livelli di annidamento",
  "server.tooManyChanges":
    "Questo account ha fatto troppe modifiche in poco tempo. Aspetta un momento, poi riprova",
  "server.outage.disk_full":
    "Il disco del server della palestra è pieno, quindi non si può salvare nulla",
  "server.outage.read_only":
    "I dati del server della palestra sono in sola lettura, quindi non si può salvare nulla",
  "server.outage.locked":
    "Il database della palestra è bloccato da un altro programma. Riprova tra poco",
  "server.outage.damaged":
    "Il database della palestra è danneggiato e va ripristinato da un backup",
  "server.outage.unreachable":
    "Il server della palestra non raggiunge il suo database. Riprova tra poco",
  "notice.backup_failed": "Backup non riuscito",
  "server.backupFailure.damaged":
    "Il backup non è riuscito perché il database è danneggiato. I backup precedenti restano. Chiedi a chi gestisce il server di ripristinare l'ultimo valido.",
  "server.backupFailure.disk_full":
    "Il backup non è riuscito perché il disco è pieno. Chiedi a chi gestisce il server di liberare spazio.",
  "server.backupFailure.unwritable":
    "Non è stato possibile scrivere il backup. Chiedi a chi gestisce il server di controllare la cartella dei backup e il log.",
  "server.section": "Server",
  "server.lastGoodBackup": "Ultimo backup valido",
  "server.noBackupYet": "Ancora nessuno",
  "server.state": "Stato",
  "server.noTrouble": "Tutto bene",
  "server.needsAttention": "Da controllare",
  "server.clockJump":
    "L'orologio del server ha fatto un salto: da {{fromDate:full}} a {{toDate:full}}. Se è sbagliato, fallo correggere e non si perde nulla. Se è giusto, la pubblicazione automatica e gli avvisi riprendono entro un giorno.",
  "server.untrustedProxy":
    "Le chiamate passano da un proxy all'indirizzo {{address}} di cui il server non si fida, quindi tutti sembrano avere lo stesso indirizzo. Se è tuo, chiedi a chi gestisce il server di aggiungerlo a TRUST_PROXY.",
};
