import type { roster as english } from "../en/roster";
import type { Translation } from "../types";

export const roster: Translation<typeof english> = {
  "roster.noMakeUpFits": "Ninguno de sus vales sirve para esta clase",
  "roster.placeGiven":
    "Su plaza ya es de otra persona. Sube antes el aforo o quita a esa persona",
  "roster.checkInNotOpen":
    "Se puede marcar Presente desde {{before:minutes}} antes del inicio",
  "roster.title": "Lista de clase",
  "roster.print": "Imprimir la lista de clase",
  "roster.booked": "Reservas",
  "roster.capacity": "Aforo",
  "roster.nobody": "No hay reservas",
  "roster.here": "Presente",
  "roster.markFor": "Asistencia de {{name}}",
  "roster.hereCount": "Presentes: {{here}} de {{booked}}",
  "roster.unmarked": "Quien quede sin marcar cuenta como asistente.",
  "roster.clearMark": "Quitar la marca",
  "roster.source.fixed": "Plaza fija",
  "roster.source.waitlist": "De la lista de espera",
  "roster.paid.session": "Pagada con una sesión.",
  "roster.paid.credit": "Pagada con un vale.",
  "roster.paid.plan": "La cubre su plan.",
  "roster.removedAreTold": "Si quitas a alguien, recibe un aviso.",
  "roster.remove": "Quitar",
  "roster.removeAndRefund": "Quitar y devolver",
  "roster.removeWithoutRefund": "Quitar sin devolver",
  "roster.removed": "{{name}} ya no está en la clase",
  "roster.removeFromWaitlist": "Quitar de la lista de espera",
  "roster.offWaitlist": "{{name}} ya no está en la lista de espera",
  "roster.openMember": "Abrir socio",
  "roster.position": "n.º {{position}}",
  "roster.roomButUnpaid":
    "Hay sitio. Tendrán reserva en cuanto su abono pueda pagar este día.",
  "roster.roomOffered":
    "Ha pasado el límite de la lista de espera. Se les ha avisado de la plaza, y es para quien reserve antes.",
  "roster.cancelled": "Esta clase está cancelada",
  "roster.wereBooked": "Tenían reserva",
  "roster.wereWaiting": "Estaban en espera",
  "roster.refundedAndAlerted": "Han recibido la devolución y un aviso.",
  "roster.toRing_one":
    "{{count}} persona no tiene ningún dispositivo que reciba avisos. Llámala.",
  "roster.toRing_other":
    "{{count}} personas no tienen ningún dispositivo que reciba avisos. Llámalas.",
  "roster.noAlerts": "No recibe avisos",
  "roster.noPhone": "Sin teléfono",
  "roster.bookSomeone": "Reservar a alguien",
  "roster.addToWaitlist": "Añadir a la lista de espera",
  "roster.bookIn": "Darle plaza",
  "roster.toldAtOnce": "Recibe un aviso, si usa la app.",
  "roster.payWith": "Paga con",
  "roster.payWithMembership": "Su abono",
  "roster.search": "Buscar socios",
  "roster.searchByName": "Nombre",
  "roster.noMatch": "No coincide nadie que esté activo y sin reserva",
  "roster.working": "Reservando…",
  "roster.isBooked": "{{name}} tiene reserva",
  "roster.isWaiting":
    "{{name}} tiene el n.º {{position}} en la lista de espera",
  "roster.refusedFor": "{{name}}: {{why}}",
  "roster.pastLimit": "Reservar pese al límite",
  "roster.cutoff": "Límite de la lista de espera",
  "roster.cutoffOff": "Desactivado",
  "roster.cutoffField": "Minutos antes de la clase",
  "roster.cutoffIntro":
    "Una plaza que quede libre más tarde no se asigna ni se descuenta. Se avisa a toda la lista de espera, y es para quien reserve antes.",
  "roster.cutoffHint": "Déjalo vacío para asignar plazas hasta el inicio.",
};
