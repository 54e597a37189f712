import type { server as english } from "../en/server";
import type { Translation } from "../types";

export const server: Translation<typeof english> = {
  "refusal.TOO_LARGE": "Es demasiado grande para enviarlo",
  "refusal.TOO_MANY_ATTEMPTS":
    "Demasiados intentos. Espera un poco y vuelve a intentarlo",
  "refusal.SERVER_FAULT": "Algo ha fallado en el servidor del gimnasio",
  "refusal.UNAVAILABLE":
    "El servidor del gimnasio no puede hacerlo ahora. Inténtalo en un momento",
  "server.bodyTooLarge": "Una petición puede ocupar 64 kB como máximo",
  "server.bodyTooDeep":
    "Una petición puede tener {{max}} niveles de anidación como máximo",
  "server.tooManyChanges":
    "Esta cuenta ha hecho demasiados cambios en poco tiempo. Espera un momento y vuelve a intentarlo",
  "server.outage.disk_full":
    "El disco del servidor del gimnasio está lleno, así que no se puede guardar nada",
  "server.outage.read_only":
    "Los datos del servidor del gimnasio son de solo lectura, así que no se puede guardar nada",
  "server.outage.locked":
    "Otro programa tiene bloqueada la base de datos del gimnasio. Inténtalo en un momento",
  "server.outage.damaged":
    "La base de datos del gimnasio está dañada y hay que restaurar una copia de seguridad",
  "server.outage.unreachable":
    "El servidor del gimnasio no puede conectar con su base de datos. Inténtalo en un momento",
  "notice.backup_failed": "La copia de seguridad ha fallado",
  "server.backupFailure.damaged":
    "La copia de seguridad ha fallado porque la base de datos está dañada. Las copias anteriores se conservan. Pide a quien lleve el servidor que restaure la última válida.",
  "server.backupFailure.disk_full":
    "La copia de seguridad ha fallado porque el disco está lleno. Pide a quien lleve el servidor que libere espacio.",
  "server.backupFailure.unwritable":
    "No se ha podido guardar la copia de seguridad. Pide a quien lleve el servidor que revise la carpeta de copias y el registro.",
  "server.section": "Servidor",
  "server.lastGoodBackup": "Última copia válida",
  "server.noBackupYet": "Aún no hay",
  "server.state": "Estado",
  "server.noTrouble": "Todo bien",
  "server.needsAttention": "Requiere atención",
  "server.clockJump":
    "El reloj del servidor ha saltado del {{fromDate:full}} al {{toDate:full}}. Si es un error, pide que lo corrijan y no se perderá nada. Si es correcto, la publicación automática y los avisos se reanudarán en un día como mucho.",
  "server.untrustedProxy":
    "Las peticiones llegan por un proxy en {{address}} en el que el servidor no confía, así que todos parecen tener la misma dirección. Si es tuyo, pide a quien lleve el servidor que lo añada a TRUST_PROXY.",
};
