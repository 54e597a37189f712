import type { membership as english } from "../en/membership";
import type { Translation } from "../types";

export const membership: Translation<typeof english> = {
  "refusal.MEMBERSHIP_ENDED": "El abono ha terminado. Antes hay que renovarlo",
  "refusal.MEMBERSHIP_SUSPENDED": "El abono está suspendido",
  "refusal.NO_MEMBERSHIP": "Todavía no hay abono. Una renovación lo inicia",
  "refusal.NO_SESSIONS": "No quedan sesiones",
  "refusal.OUTSIDE_MEMBERSHIP": "Esa fecha queda fuera del abono",
  "refusal.RENEWAL_PENDING": "Ya tienes una solicitud de renovación pendiente",
  "notice.membership_changed": "Tu abono ha cambiado",
  "notice.renewal_decided": "Abono renovado",
  "refusal.MEMBERSHIP_PAUSED": "El abono está en pausa ese día",
  "refusal.PAUSE_OVER": "Esa pausa ya ha terminado",
  "refusal.PAUSE_OVERLAPS": "Otra pausa ya cubre algunos de esos días",
  "refusal.PLAN_IN_USE": "El plan predeterminado no se puede eliminar",
  "refusal.PLAN_NAME_TAKEN": "Otro plan ya tiene ese nombre",
  "refusal.UPCOMING_LIMIT": "No se pueden reservar más clases por adelantado",
  "refusal.WEEKLY_LIMIT": "Se ha alcanzado el límite semanal del plan",
  "notice.membership_ending": "Tu abono termina pronto",
  "notice.sessions_low": "Te quedan pocas sesiones",

  "membership.chooseMonths": "Elige 3, 6 o 12 meses",
  "membership.startsOn": "El abono empieza el {{day:dayMonth}}",
  "membership.endsOn":
    "El abono termina el {{day:dayMonth}}. Para fechas posteriores hay que renovarlo",
  "membership.pausedFor": "El abono está en pausa: {{range:range}}",
  "membership.weeklyLimit_one":
    "El plan permite {{count}} clase a la semana, y esa semana está en el límite",
  "membership.weeklyLimit_other":
    "El plan permite {{count}} clases a la semana, y esa semana está en el límite",
  "membership.upcomingLimit_one":
    "Solo se puede tener {{count}} clase reservada a la vez",
  "membership.upcomingLimit_other":
    "Solo se pueden tener {{count}} clases reservadas a la vez",
  "membership.onlyLeft_one": "Solo queda {{count}} sesión que quitar",
  "membership.onlyLeft_other": "Solo quedan {{count}} sesiones que quitar",
  "membership.unlimited": "Ilimitado",
  "membership.left_one": "Queda {{count}} sesión",
  "membership.left_other": "Quedan {{count}} sesiones",
  "membership.thisWeek": "{{used}} de {{limit}} esta semana",
  "membership.thatWeek": "{{used}} de {{limit}} esa semana",
  "membership.endDateNow": "Tu abono dura ahora hasta el {{day:full}}.",

  "plan.label": "Plan",
  "plan.unknown": "Ese plan no existe",
  "plan.firstHasSessions":
    "El plan predeterminado necesita un número de sesiones. Añade otro plan para clases ilimitadas",
  "plan.inUse_one": "{{count}} socio tiene este plan. Pásalo antes a otro",
  "plan.inUse_other": "{{count}} socios tienen este plan. Pásalos antes a otro",

  "ledger.fromImport": "De una lista importada",

  "membership.notZero": "Escribe un número distinto de 0",
  "membership.alert.plan": "Tu plan es ahora {{plan}}.",
  "membership.alert.startDate":
    "Su primer día es ahora el {{to:full}}, en lugar del {{from:full}}.",
  "membership.alert.endDate":
    "Su último día es ahora el {{to:full}}, en lugar del {{from:full}}.",
  "membership.alert.lastDay": "Su último día es el {{day:weekdayDayMonth}}.",
  "membership.alert.added_one": "El gimnasio ha añadido {{count}} sesión.",
  "membership.alert.added_other": "El gimnasio ha añadido {{count}} sesiones.",
  "membership.alert.taken_one": "El gimnasio ha quitado {{count}} sesión.",
  "membership.alert.taken_other": "El gimnasio ha quitado {{count}} sesiones.",
  "membership.alert.left_one": "Te queda {{count}} sesión.",
  "membership.alert.left_other": "Te quedan {{count}} sesiones.",
  "membership.alert.suspended": "Tu abono está suspendido",
  "membership.alert.suspendedBody":
    "No puedes reservar hasta que el gimnasio lo reanude.",
  "membership.alert.resumed": "Tu abono se ha reanudado",
  "membership.alert.resumedBody": "Ya puedes volver a reservar clases.",
  "membership.alert.resumedEnded":
    "Su último día ya pasó, así que hay que renovarlo antes de reservar.",
  "membership.alert.cancelled_one": "Se ha cancelado {{count}} reserva.",
  "membership.alert.cancelled_other": "Se han cancelado {{count}} reservas.",
  "membership.alert.sessionsBack_one": "Se te devuelve {{count}} sesión.",
  "membership.alert.sessionsBack_other": "Se te devuelven {{count}} sesiones.",
  "membership.alert.creditsBack_one": "Se te devuelve {{count}} vale.",
  "membership.alert.creditsBack_other": "Se te devuelven {{count}} vales.",
  "membership.alert.waitsEnded_one": "Has salido de {{count}} lista de espera.",
  "membership.alert.waitsEnded_other":
    "Has salido de {{count}} listas de espera.",

  "renewal.atDesk": "Renovado en recepción por {{months}} meses",
  "renewal.alert.until": "Ahora dura hasta el {{day:full}}.",
  "renewal.alert.withSessions_one":
    "Ahora dura hasta el {{day:full}}, con {{count}} sesión más.",
  "renewal.alert.withSessions_other":
    "Ahora dura hasta el {{day:full}}, con {{count}} sesiones más.",
  "renewal.alert.otherMonths":
    "Pediste {{asked}} meses y se ha renovado por {{months}}.",
  "renewal.alert.suspendedTitle": "Abono renovado, pero sigue suspendido",
  "renewal.alert.suspended":
    "Sigues sin poder reservar hasta que el gimnasio lo reanude.",

  "pause.endsBeforeStart": "El último día no puede ser anterior al primero",
  "pause.startsInPast": "Empieza hoy o más tarde",
  "pause.endsInPast":
    "Los días pasados siguen en pausa. Elige ayer o un día posterior",
  "pause.tooLong": "Elige como máximo {{max}} días",
  "pause.overlaps": "El abono ya está en pausa: {{range:range}}",
  "pause.outside":
    "Una pausa debe empezar dentro del abono, del {{from:full}} al {{to:full}}",
  "pause.alert.added": "Tu abono tiene una pausa",
  "pause.alert.changed": "Tu pausa ha cambiado",
  "pause.alert.days": "Días en pausa: {{range:range}}.",
  "pause.alert.removed": "La pausa ya no se aplica.",

  "membership.label": "Abono",
  "membership.none": "Todavía sin abono",
  "membership.activeUntil": "Activo hasta el {{end}}",
  "membership.fromUntil": "Del {{start}} al {{end}}",
  "membership.pausedUntil": "En pausa hasta el {{end}}",
  "membership.suspendedUntil": "Suspendido, termina el {{end}}",
  "membership.endedOn": "Terminó el {{end}}",
  "membership.endDate": "Fecha de fin",
  "membership.endsNow": "Ahora, {{day:full}}",
  "membership.firstDay": "Primer día",
  "membership.lastDay": "Último día",
  "membership.phone": "Teléfono",
  "membership.kept_one": "{{count}} sesión guardada para más adelante",
  "membership.kept_other": "{{count}} sesiones guardadas para más adelante",

  "balance.title": "Sesiones",
  "balance.yours": "Tu saldo",
  "balance.remaining": "Quedan",
  "balance.attended": "Hechas",
  "balance.booked": "Reservas",
  "balance.makeUps": "Vales",
  "balance.bookedCount_one": "{{count}} clase reservada",
  "balance.bookedCount_other": "{{count}} clases reservadas",
  "balance.attendedCount_one": "{{count}} clase hecha",
  "balance.attendedCount_other": "{{count}} clases hechas",
  "balance.ended": "Tu abono ha terminado.",
  "balance.ending": "Tu abono termina el {{day:dayMonth}}.",

  "profile.title": "Perfil",
  "profile.slots": "Plazas fijas",
  "profile.slotsNote":
    "Se te reservan al publicarse cada semana. Las asigna el gimnasio.",
  "profile.noSlots": "No tienes plazas fijas",

  "memberPage.label": "Abono y acceso",
  "memberPage.deactivated": "Desactivado",
  "memberPage.erased": "Los datos personales de este socio se han borrado",
  "memberPage.coming": "Próximas clases",
  "memberPage.waitlisted": "En espera n.º {{position}}",
  "memberPage.nothingBooked": "Nada reservado",
  "memberPage.grantRecovery": "Conceder una sesión de recuperación",

  "ledger.history": "Historial",
  "ledger.balance": "Saldo",
  "ledger.ownHint": "Cada cambio en tus sesiones y vales",
  "ledger.staffHint": "Cada cambio en el saldo y la cuenta, y quién lo hizo",
  "ledger.empty": "Todavía no hay sesiones",
  "ledger.opening": "Saldo inicial",
  "ledger.booked": "Reserva",
  "ledger.refunded": "Devolución",
  "ledger.late_cancel": "Cancelación tardía",
  "ledger.renewed": "Renovación",
  "ledger.adjusted": "Cambio del personal",
  "ledger.recovery_granted": "Recuperación concedida",
  "ledger.recovery_revoked": "Recuperación revocada",
  "ledger.credit_expired": "Vale caducado",
  "ledger.credit_restored": "Vale restituido",

  "renewal.ask": "Pedir una renovación",
  "renewal.paymentNote": "El pago se hace en el gimnasio, no en la app.",
  "renewal.howLong": "Duración",
  "renewal.wouldRun": "Si se aprueba hoy, duraría hasta el {{day:full}}.",
  "renewal.youStaySuspended":
    "Tu abono está suspendido, y renovarlo no cambia eso. Pregunta en recepción.",
  "renewal.send": "Enviar solicitud",
  "renewal.requested": "Renovación solicitada",
  "renewal.waiting":
    "Has pedido {{months}} meses. Recibirás un aviso cuando el gimnasio responda.",
  "renewal.asked": "Ha pedido renovar {{months}} meses",
  "renewal.renew": "Renovar",
  "renewal.start": "Iniciar un abono",
  "renewal.title": "Renovar a {{name}}",
  "renewal.closesRequest": "Esto responde a su solicitud de {{months}} meses.",
  "renewal.action": "Renovar {{months}} meses",
  "renewal.sessionsToAdd": "Sesiones que se añaden",
  "renewal.otherMonths": "Pidió {{asked}} meses. Esto le da {{months}}.",
  "renewal.stillSuspended":
    "El abono sigue suspendido. No podrá reservar hasta que lo reanudes.",
  "renewal.stillDeactivated":
    "La cuenta sigue desactivada. No podrá entrar ni reservar hasta que la reactives.",
  "renewal.newEndDate": "Nueva fecha de fin",
  "renewal.fromToday": "Contando desde hoy",
  "renewal.sessionsLeft": "Sesiones restantes",
  "renewal.nowPlus": "{{sessionsBefore}} ahora, más {{sessionsAdded}}",
  "renewal.placesTaken_one":
    "Se reserva al momento {{count}} clase que está esperando",
  "renewal.placesTaken_other":
    "Se reservan al momento {{count}} clases que está esperando",
  "renewal.takePayment": "Cobra en recepción, fuera de la app.",
  "renewal.done": "Abono renovado",
  "renewal.doneSuspended": "Renovado, pero sigue suspendido",

  "sessions.addOrTake": "Añadir o quitar sesiones",
  "sessions.left_one": "Queda {{count}}",
  "sessions.left_other": "Quedan {{count}}",
  "sessions.leftNow_one": "Ahora queda {{count}} sesión.",
  "sessions.leftNow_other": "Ahora quedan {{count}} sesiones.",
  "sessions.leftAfter_one": "Quedará {{count}} sesión.",
  "sessions.leftAfter_other": "Quedarán {{count}} sesiones.",
  "sessions.change": "Cambio",
  "sessions.add": "Añadir",
  "sessions.take": "Quitar",
  "sessions.howMany": "Cuántas",
  "sessions.reason": "Motivo",
  "sessions.reasonHint":
    "Queda en el historial. Al socio se le avisa del cambio, pero no del motivo.",
  "sessions.addAction": "Añadir sesiones",
  "sessions.takeAction": "Quitar sesiones",
  "sessions.changed": "Sesiones cambiadas",

  "endDate.title": "Corregir la fecha de fin",
  "endDate.intro": "Las sesiones y las reservas no cambian. Se avisa al socio.",
  "endDate.bookedPast_one":
    "{{count}} reserva es posterior a ese día. Se mantiene.",
  "endDate.bookedPast_other":
    "{{count}} reservas son posteriores a ese día. Se mantienen.",
  "endDate.saved": "Fecha de fin guardada",

  "suspend.row": "Suspender el abono",
  "suspend.title": "¿Suspender este abono?",
  "suspend.intro":
    "Las próximas reservas se cancelan y se devuelven, y las plazas fijas se omiten. La fecha de fin no cambia.",
  "suspend.already": "Ya está suspendido.",
  "suspend.action": "Suspender",
  "suspend.done": "Abono suspendido",
  "resume.row": "Reanudar el abono",
  "resume.title": "¿Reanudar este abono?",
  "resume.intro":
    "Podrá volver a reservar hasta su fecha de fin. Las plazas fijas se aplican desde la próxima semana que se publique.",
  "resume.already": "Ya se ha reanudado.",
  "resume.action": "Reanudar",
  "resume.done": "Abono reanudado",

  "lost.title": "Se cancelará",
  "lost.refunded": "Devolución: {{back:list}}",
  "lost.cancels_one": "Cancela {{count}} reserva",
  "lost.cancels_other": "Cancela {{count}} reservas",
  "lost.waitlist": "Lista de espera",
  "lost.nothing": "No afecta a ninguna reserva.",

  "pause.label": "Pausa",
  "pause.none": "Ninguna",
  "pause.another": "Añadir otra pausa",
  "pause.title": "Pausar el abono",
  "pause.intro":
    "No podrá reservar estos días, y las plazas fijas los omiten. La pausa termina sola.",
  "pause.extend": "Retrasar la fecha de fin los mismos días",
  "pause.slotsBooked_one":
    "Su plaza fija se reserva de nuevo en {{count}} clase.",
  "pause.slotsBooked_other":
    "Sus plazas fijas se reservan de nuevo en {{count}} clases.",
  "pause.creditsEnding_one":
    "{{count}} vale suyo caduca durante la pausa y no se prorroga.",
  "pause.creditsEnding_other":
    "{{count}} vales suyos caducan durante la pausa y no se prorrogan.",
  "pause.endStays": "No cambia",
  "pause.action": "Pausar: {{range:range}}",
  "pause.added": "Pausa añadida",
  "pause.changed": "Pausa cambiada",
  "pause.delete": "Eliminar pausa",
  "pause.deleteTitle": "¿Eliminar esta pausa?",
  "pause.deleteDone": "Pausa eliminada",
  "pause.end": "Terminar la pausa ya",
  "pause.endTitle": "¿Terminar ya esta pausa?",
  "pause.endDone": "Pausa terminada",
  "pause.endIntro":
    "Podrá volver a reservar los días que quedan. Las plazas fijas se reservan de nuevo, pero las demás reservas canceladas no se recuperan.",

  "plan.plans": "Planes",
  "plan.footnote":
    "Los nuevos socios empiezan con el primer plan, salvo que elijas otro.",
  "plan.terms": "{{three}}, {{six}} o {{twelve}} sesiones para 3, 6 o 12 meses",
  "plan.aWeek_one": "{{count}} clase a la semana",
  "plan.aWeek_other": "{{count}} clases a la semana",
  "plan.add": "Añadir un plan",
  "plan.edit": "Editar plan",
  "plan.editIntro":
    "Los nuevos números de sesiones se aplican en la próxima renovación de cada socio. Lo demás se aplica al momento, y las reservas se mantienen.",
  "plan.name": "Nombre",
  "plan.unlimitedHint": "Reservar no gasta sesiones",
  "plan.sessionsIn": "Sesiones en {{months}} meses",
  "plan.perWeek": "Clases a la semana",
  "plan.perWeekHint":
    "De lunes a domingo. Las ausencias y las cancelaciones tardías cuentan; los vales, no.",
  "plan.noLimit": "Sin límite",
  "plan.saved": "Plan guardado",
  "plan.delete": "Eliminar plan",
  "plan.deleteTitle": "¿Eliminar {{name}}?",
  "plan.deleteIntro": "Solo se puede eliminar un plan que nadie tenga.",
  "plan.deleted": "Plan eliminado",
  "plan.change": "Cambiar de plan",
  "plan.changeIntro":
    "Se aplica al momento. Las sesiones restantes y las reservas no cambian.",
  "plan.changed": "Plan cambiado",

  "upcomingLimit.label": "Reservas por adelantado",
  "upcomingLimit.intro":
    "Cuántas próximas clases puede tener reservadas un socio a la vez. Las reservas ya hechas se mantienen.",
  "upcomingLimit.field": "Máximo de clases a la vez",
  "upcomingLimit.hint": "Las plazas fijas y los vales no cuentan.",
};
