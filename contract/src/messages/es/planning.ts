import type { planning as english } from "../en/planning";
import type { Translation } from "../types";

export const planning: Translation<typeof english> = {
  "refusal.CAPACITY_TOO_LOW":
    "Hay más reservas que eso. Quita antes a alguien de la lista de clase",
  "refusal.CLASS_TYPE_EXISTS": "Ya hay una actividad con ese nombre",
  "refusal.CLASS_TYPE_IN_TEMPLATE":
    "La plantilla aún tiene clases de esta actividad. Quítalas o cámbialas antes",
  "refusal.CLASS_TYPE_RETIRED": "Esa actividad está retirada",
  "refusal.CLOSURE_BEGUN": "Ese cierre ya ha empezado y no se puede quitar",
  "refusal.GYM_CLOSED": "El gimnasio cierra ese día",
  "refusal.SLOT_EXISTS": "Este socio ya tiene esa plaza fija",
  "refusal.WEEK_EXISTS": "Esa semana ya existe",
  "refusal.WEEK_NOT_PUBLISHED": "Esa semana aún no está publicada",
  "refusal.WEEK_PUBLISHED":
    "Esa semana está publicada, así que sus clases solo se pueden cancelar",
  "notice.announcement": "Anuncio del gimnasio",
  "notice.class_cancelled": "Clase cancelada",
  "notice.class_changed": "Cambio en una clase",
  "notice.fixed_slot_changed": "Tu plaza fija ha cambiado",
  "notice.fixed_slot_missed": "Tu plaza fija no se ha reservado",
  "notice.fixed_slots_booked": "Tus plazas fijas están reservadas",
  "notice.gym_closed": "El gimnasio estará cerrado",
  "notice.gym_reopened": "Al final el gimnasio abrirá",
  "notice.waitlisted_at_publish": "Tu plaza fija está en lista de espera",
  "notice.week_missing": "Falta publicar una semana",
  "notice.weeks_published": "El horario está publicado",
  "change.capacity.to_one": "Ahora tiene {{count}} plaza.",
  "change.capacity.to_other": "Ahora tiene {{count}} plazas.",
  "change.instructor.to": "Ahora con {{instructor}}.",
  "change.instructor.unknown": "Monitor por confirmar.",
  "change.room.to": "Ahora en {{room}}.",
  "change.room.unknown": "Sala por confirmar.",
  "change.time.to": "Pasa al {{when:when}}.",
  "change.type.to": "La clase es ahora de {{name}}.",
  "planning.alert.class": "{{gymClass:class}}.",
  "planning.alert.more_one": "Hay {{count}} más en la app.",
  "planning.alert.more_other": "Hay {{count}} más en la app.",
  "planning.alert.wasWaiting": "Estabas en su lista de espera.",
  "planning.alert.sessionBack": "Te hemos devuelto la sesión.",
  "planning.alert.makeUpBack": "Te hemos devuelto el vale.",
  "planning.alert.booked": "Tienes plaza en {{gymClass:class}}.",
  "planning.alert.waitlisted":
    "Estás en la lista de espera de {{gymClass:class}}. {{why}}.",
  "planning.alert.noPlace": "No tienes plaza en {{gymClass:class}}. {{why}}.",
  "planning.alert.noClass":
    "No hay {{gymClass:class}}, así que esa plaza fija no ha reservado nada.",
  "planning.alert.bookedInWeek_one":
    "Tienes plaza en {{count}} clase de la semana del {{range:range}}.",
  "planning.alert.bookedInWeek_other":
    "Tienes plaza en {{count}} clases de la semana del {{range:range}}.",
  "planning.alert.bookedAhead_one": "Tienes plaza en {{count}} clase más.",
  "planning.alert.bookedAhead_other": "Tienes plaza en {{count}} clases más.",
  "planning.alert.slotMoved":
    "Tu plaza fija en {{name}} ({{from:slot}}) pasa a {{newName}} ({{to:slot}}).",
  "planning.alert.publishedStay":
    "Las clases que ya están en el horario se quedan como están.",
  "planning.alert.publishedChangeFrom":
    "Las clases que ya están en el horario cambian a partir del {{day:dayMonth}}.",
  "planning.alert.slotEnded":
    "{{name}} ({{slot:slot}}) sale del horario, así que tu plaza fija termina. Las reservas ya hechas se mantienen.",
  "planning.alert.closed": "Cerrado: {{range:range}}.",
  "planning.alert.closedBookings_one":
    "Tu reserva de esas fechas se cancela y no te cuesta nada.",
  "planning.alert.closedBookings_other":
    "Tus {{count}} reservas de esas fechas se cancelan y no te cuestan nada.",
  "planning.alert.closedWaits_one": "Sales de {{count}} lista de espera.",
  "planning.alert.closedWaits_other": "Sales de {{count}} listas de espera.",
  "planning.alert.makeUpEnds_one":
    "Tu vale dura ahora hasta el {{day:dayMonth}}.",
  "planning.alert.makeUpEnds_other":
    "{{count}} de tus vales tienen nuevo último día; el primero, el {{day:dayMonth}}.",
  "planning.alert.reopened":
    "Se anula el cierre ({{range:range}}) y ya se puede volver a reservar.",
  "planning.alert.published":
    "{{range:range}}: publicada automáticamente. Plazas fijas reservadas: {{enrolled}}. En espera: {{waitlisted}}. Sin clase: {{unmatched}}.",
  "planning.chooseClassType": "Elige una actividad",
  "planning.chooseDays": "Elige al menos un día",
  "planning.chooseMembers": "Elige al menos un socio",
  "planning.classBecause": "{{gymClass:class}}: {{why}}",
  "planning.closedOn": "El gimnasio cierra el {{day:weekdayDayMonth}}",
  "planning.dayOutsideWeek": "Elige un día de esa semana",
  "planning.dayPassed": "Ese día ya ha pasado",
  "planning.notMonday": "La semana empieza en lunes",
  "planning.rangeBackwards": "El último día no puede ser anterior al primero",
  "planning.rangeTooLong": "Elige un año como máximo",
  "planning.timePassed": "Esa hora ya ha pasado",
  "planning.timeSkipped":
    "La hora {{time:time}} no existe el {{day:full}}, porque se adelantan los relojes por el horario de verano",
  "planning.zoneUnknown":
    "Escribe el nombre de una zona horaria, como Europe/Madrid",
  "planning.class.inHistory":
    "Alguien reservó o esperó esta clase, así que se queda en su historial",
  "planning.slot.alreadyIn": "Ya tiene reserva o está en espera",
  "planning.slot.cancelled": "La clase está cancelada",
  "planning.substitute.same": "Elige a otra persona",
  "planning.type.existsRetired":
    "{{name}} está retirada. Recupérala en Actividades",
  "planning.week.leftOut": "Se ha omitido {{why}}.",
  "planning.week.missing":
    "Los socios aún no pueden reservar la semana del {{range:range}}.",
  "planning.alerted_one": "Se avisa a {{count}} socio.",
  "planning.alerted_other": "Se avisa a {{count}} socios, una vez a cada uno.",
  "planning.day.short": "{{day:weekday}} {{date}}",
  "planning.days.tapFirst": "Toca el primer día.",
  "planning.days.tapLast": "Si es más de un día, toca ahora el último.",
  "planning.keepEditing": "Seguir editando",
  "planning.membersSeeThis": "Los socios lo verán.",
  "planning.saveChanges": "Guardar cambios",
  "planning.field.capacity": "Plazas",
  "planning.field.day": "Día",
  "planning.field.days": "Días",
  "planning.field.instructor": "Monitor",
  "planning.field.room": "Sala",
  "planning.field.suggestions": "Sugerencias para {{field}}",
  "planning.field.time": "Hora",
  "planning.field.type": "Actividad",
  "planning.clash.instructor":
    "{{instructor}} ya da {{name}} a esa hora ({{slot:slot}}).",
  "planning.clash.room":
    "En {{room}} ya hay {{name}} a esa hora ({{slot:slot}}).",
  "planning.clash.twin":
    "Ya hay {{name}} a esa hora ({{slot:slot}}). Si guardas, habrá dos a la vez.",
  "planning.class.add": "Añadir clase",
  "planning.class.addTitle": "Añadir una clase",
  "planning.class.added": "Clase añadida",
  "planning.class.audience_one":
    "Se avisará al momento a {{count}} persona: {{booked}} con reserva y {{waiting}} en espera.",
  "planning.class.audience_other":
    "Se avisará al momento a {{count}} personas: {{booked}} con reserva y {{waiting}} en espera.",
  "planning.class.nobody": "Nadie tiene reserva ni está en espera.",
  "planning.class.edit": "Editar clase",
  "planning.class.editTitle": "Editar {{name}}",
  "planning.class.changeTitle": "¿Cambiar esta clase?",
  "planning.class.changeAndAlert": "Cambiar y avisar",
  "planning.class.changed": "Clase cambiada",
  "planning.class.cancelThis": "Cancelar esta clase",
  "planning.class.cancelTitle": "¿Cancelar esta clase?",
  "planning.class.cancelIntro":
    "Se devuelven todas las reservas. No se puede deshacer.",
  "planning.class.cancel": "Cancelar clase",
  "planning.class.keep": "Mantener clase",
  "planning.class.reason": "Motivo (opcional)",
  "planning.class.dropDraft": "Quitar del borrador",
  "planning.class.dropTitle": "¿Quitar {{name}} de este borrador?",
  "planning.class.remove": "Quitar esta clase",
  "planning.class.removeTitle": "¿Quitar {{name}} de esta semana?",
  "planning.class.drop": "Quitar clase",
  "planning.class.dropped": "Clase quitada",
  "planning.type.title": "Actividades",
  "planning.type.new": "Nueva actividad",
  "planning.type.edit": "Editar actividad",
  "planning.type.editIntro":
    "Las clases ya planificadas mantienen su duración y sus plazas.",
  "planning.type.name": "Nombre",
  "planning.type.description": "Descripción",
  "planning.type.capacity": "Plazas habituales",
  "planning.type.length": "Duración, minutos",
  "planning.type.retired": "Retirada",
  "planning.type.retiredDetail":
    "No se ofrece para clases nuevas. Sus clases pasadas y planificadas se mantienen.",
  "planning.type.save": "Guardar actividad",
  "planning.type.saved": "{{name}}: guardada",
  "planning.template.title": "Plantilla",
  "planning.template.label": "Cada semana nueva parte de aquí",
  "planning.template.empty": "Añade las clases que se dan cada semana",
  "planning.template.figures":
    "Cada clase muestra sus socios fijos sobre sus plazas.",
  "planning.template.add": "Añadir a la plantilla",
  "planning.template.saveAndAdd": "Guardar y añadir otra",
  "planning.template.added_one": "{{count}} clase añadida",
  "planning.template.added_other": "{{count}} clases añadidas",
  "planning.template.saved": "Plantilla guardada",
  "planning.template.applyToBuilt": "Cambiar también las semanas ya creadas",
  "planning.template.applyFrom": "A partir del",
  "planning.template.changeTitle": "¿Cambiar {{name}} todas las semanas?",
  "planning.template.change": "Cambiar clase",
  "planning.template.regularsMove_one":
    "{{count}} socio fijo cambia con ella: {{names:list}}.",
  "planning.template.regularsMove_other":
    "{{count}} socios fijos cambian con ella: {{names:list}}.",
  "planning.template.builtChange_one":
    "Cambia {{count}} clase de las semanas ya creadas.",
  "planning.template.builtChange_other":
    "Cambian {{count}} clases de las semanas ya creadas.",
  "planning.template.builtStay": "Las semanas ya creadas se quedan como están.",
  "planning.template.laterFollow":
    "Todas las semanas que se creen desde ahora llevan el cambio.",
  "planning.template.copy": "Copiar a otros días",
  "planning.template.drop": "Quitar de la plantilla",
  "planning.template.dropTitle": "¿Quitar {{name}} de la plantilla?",
  "planning.template.dropIntro":
    "{{name}}, {{slot:slot}}. Las semanas ya creadas la mantienen.",
  "planning.template.regularsEnd_one":
    "{{count}} socio fijo pierde su plaza fija y recibe un aviso: {{names:list}}.",
  "planning.template.regularsEnd_other":
    "{{count}} socios fijos pierden su plaza fija y reciben un aviso: {{names:list}}.",
  "planning.regulars.title": "Socios fijos",
  "planning.regulars.count_one": "{{count}} socio fijo",
  "planning.regulars.count_other": "{{count}} socios fijos",
  "planning.regulars.add": "Añadir socios fijos",
  "planning.regulars.addCount_one": "Añadir {{count}} socio fijo",
  "planning.regulars.addCount_other": "Añadir {{count}} socios fijos",
  "planning.regulars.added_one": "{{count}} plaza fija añadida",
  "planning.regulars.added_other": "{{count}} plazas fijas añadidas",
  "planning.regulars.chosen": "Elegidos",
  "planning.regulars.nobodyMatches": "Ningún socio coincide",
  "planning.regulars.resting":
    "No es socio activo, así que la plaza fija no reserva",
  "planning.slot.title": "Plazas fijas",
  "planning.slot.named": "{{name}}, {{slot:slot}}",
  "planning.slot.add": "Añadir una plaza fija",
  "planning.slot.addAction": "Añadir plaza fija",
  "planning.slot.added": "Plaza fija añadida",
  "planning.slot.inTemplate": "En la plantilla",
  "planning.slot.unmatched":
    "La plantilla no tiene esa clase a esta hora, así que puede que no reserve nada.",
  "planning.slot.bookPublished": "Reservar en las semanas ya publicadas",
  "planning.slot.fromNextWeek":
    "Se aplica desde la próxima semana que se publique.",
  "planning.slot.books_one": "Eso reserva ahora {{count}} plaza.",
  "planning.slot.books_other": "Eso reserva ahora {{count}} plazas.",
  "planning.slot.booksNothing": "Eso no reserva nada ahora.",
  "planning.slot.waits": "En espera: {{names:list}}. {{why}}.",
  "planning.slot.skips": "Sin reservar: {{names:list}}. {{why}}.",
  "planning.slot.removeNamed": "Quitar {{slot}}",
  "planning.slot.removeTitle": "¿Quitar esta plaza fija?",
  "planning.slot.removeIntro": "{{slot}}. Las reservas ya hechas se mantienen.",
  "planning.slot.remove": "Quitar plaza fija",
  "planning.slot.removed": "Plaza fija quitada",
  "planning.week.title": "Semana",
  "planning.week.earlier": "Semana anterior",
  "planning.week.later": "Semana siguiente",
  "planning.week.draft": "Borrador: los socios no lo ven",
  "planning.week.published": "Publicada",
  "planning.week.more": "Más",
  "planning.week.showEarlier": "Ver días anteriores",
  "planning.week.cancelled": "Cancelada",
  "planning.week.waiting": "{{waiting}} en espera",
  "planning.week.tile": "{{time:time}} {{name}}, {{day:weekdayDay}}",
  "planning.week.taken": "Reservas: {{taken}} de {{capacity}}",
  "planning.week.empty": "No hay clases esta semana",
  "planning.week.neverPlanned": "No se planificó nada para esta semana",
  "planning.week.unplanned": "Esta semana aún no está planificada",
  "planning.week.noTemplate":
    "Pon tus clases habituales en la plantilla y cada semana se creará con un toque",
  "planning.week.build": "Crear con la plantilla",
  "planning.week.setUpTemplate": "Preparar la plantilla",
  "planning.week.startEmpty": "Empezar una semana vacía",
  "planning.week.planIt": "Planificarla",
  "planning.week.publishedUntil": "Publicado hasta el {{day:dayMonth}}.",
  "planning.week.nextGoesOut":
    "La siguiente semana se publica sola el {{when:when}}.",
  "planning.coach.own": "Tus clases",
  "planning.coach.others": "Otras clases",
  "planning.draft.ready": "Borrador listo",
  "planning.draft.empty":
    "Aún no hay clases. Añade alguna, o descarta este borrador y créalo con la plantilla.",
  "planning.draft.discard": "Descartar borrador",
  "planning.draft.discardTitle": "¿Descartar este borrador?",
  "planning.draft.discardIntro_one":
    "Se elimina {{count}} clase. La plantilla se mantiene.",
  "planning.draft.discardIntro_other":
    "Se eliminan sus {{count}} clases. La plantilla se mantiene.",
  "planning.draft.discarded": "Borrador descartado",
  "planning.publish.title": "Publicar",
  "planning.publish.action": "Publicar semana",
  "planning.publish.enrolledFigure": "Con plaza",
  "planning.publish.waitlistedFigure": "En espera",
  "planning.publish.unmatchedFigure": "Sin clase",
  "planning.publish.enrolled": "Tendrán plaza",
  "planning.publish.waitlisted": "Irán a la lista de espera",
  "planning.publish.skipped": "Se quedarán sin reserva",
  "planning.publish.unmatched": "Plazas fijas sin clase",
  "planning.publish.noSlots":
    "Nadie tiene plaza fija. Los socios podrán reservar en cuanto publiques.",
  "planning.publish.already": "Esta semana está publicada",
  "planning.publish.done": "Semana publicada",
  "planning.publish.result":
    "Con plaza: {{enrolled}}. En espera: {{waitlisted}}.",
  "planning.auto.title": "Publicación automática",
  "planning.auto.intro":
    "Cada lunes a las {{time:time}} se crea una semana más con la plantilla y se publica. Si has hecho un borrador, sale tal como esté.",
  "planning.auto.ahead": "Con cuánta antelación",
  "planning.auto.off": "No",
  "planning.auto.weeks_one": "{{count}} semana",
  "planning.auto.weeks_other": "{{count}} semanas",
  "planning.auto.onHint":
    "Las semanas que falten salen enseguida, o por la mañana si es de noche.",
  "planning.auto.offHint":
    "Publicas tú cada semana, y te avisamos si falta la siguiente.",
  "planning.closure.title": "Cerrar días",
  "planning.closure.reason": "Motivo",
  "planning.closure.extend": "Prorrogar todos los abonos",
  "planning.closure.extendDetail": "Tantos días como dure el cierre",
  "planning.closure.action": "Cerrar {{range:range}}",
  "planning.closure.classes_one": "Se cancela {{count}} clase.",
  "planning.closure.classes_other": "Se cancelan {{count}} clases.",
  "planning.closure.refunds_one": "Se devuelve {{count}} reserva.",
  "planning.closure.refunds_other": "Se devuelven {{count}} reservas.",
  "planning.closure.extended_one": "Se prorroga {{count}} abono.",
  "planning.closure.extended_other": "Se prorrogan {{count}} abonos.",
  "planning.closure.done": "Cerrado: {{range:range}}",
  "planning.closure.coming": "Cierres previstos",
  "planning.reopen.action": "Reabrir",
  "planning.reopen.named": "Reabrir {{range:range}}",
  "planning.reopen.title": "¿Reabrir {{range:range}}?",
  "planning.reopen.classes_one":
    "Vuelve {{count}} clase. Quien la tenía reservada debe reservar de nuevo.",
  "planning.reopen.classes_other":
    "Vuelven {{count}} clases. Quien las tenía reservadas debe reservar de nuevo.",
  "planning.reopen.enrolled_one":
    "Los socios fijos recuperan {{count}} plaza sin hacer nada.",
  "planning.reopen.enrolled_other":
    "Los socios fijos recuperan {{count}} plazas sin hacer nada.",
  "planning.reopen.shortened_one":
    "{{count}} abono pierde la prórroga de esos días.",
  "planning.reopen.shortened_other":
    "{{count}} abonos pierden la prórroga de esos días.",
  "planning.reopen.dayOutside": "Elige uno de los días del cierre",
  "planning.reopen.firstDay": "Abrir de nuevo desde el",
  "planning.reopen.done": "Esos días vuelven a estar abiertos",
  "planning.substitute.title": "Sustituir monitor",
  "planning.substitute.noInstructors":
    "Aún no hay ninguna clase con monitor en la plantilla ni en esta semana.",
  "planning.substitute.away": "Quién falta",
  "planning.substitute.substitute": "Sustituto",
  "planning.substitute.action": "Sustituir y avisar",
  "planning.substitute.classes_one":
    "Cambia ahora {{count}} clase. También se aplica a las semanas que se creen después.",
  "planning.substitute.classes_other":
    "Cambian ahora {{count}} clases. También se aplica a las semanas que se creen después.",
  "planning.substitute.someClash":
    "{{substitute}} estaría en dos sitios a la vez.",
  "planning.substitute.clash": "{{substitute}} ya tiene clase a esa hora",
  "planning.substitute.done_one": "{{substitute}} da {{count}} clase",
  "planning.substitute.done_other": "{{substitute}} da {{count}} clases",
  "planning.substitute.standing": "Sustituciones previstas",
  "planning.substitute.who": "{{substitute}} por {{instructor}}",
  "planning.substitute.endNamed":
    "Terminar la sustitución de {{instructor}} por {{substitute}}",
  "planning.substitute.endTitle": "¿Terminar esta sustitución?",
  "planning.substitute.endIntro":
    "Las semanas que se creen desde ahora tendrán su monitor habitual. Las clases ya cambiadas se quedan así.",
  "planning.substitute.end": "Terminar sustitución",
  "planning.substitute.ended": "Sustitución terminada",
  "planning.announce.title": "Anunciar",
  "planning.announce.text": "Mensaje",
  "planning.announce.textHint": "Puede verse en la pantalla de bloqueo.",
  "planning.announce.until": "En Horario hasta el",
  "planning.announce.action": "Enviar a todos",
  "planning.announce.done": "Anuncio enviado",
  "planning.announce.shownUntil": "En Horario hasta el {{until:dayMonth}}",
  "planning.announce.withdraw": "Retirar",
  "planning.announce.withdrawTitle": "¿Retirar este anuncio?",
  "planning.announce.withdrawIntro":
    "«{{text}}» desaparece de Horario. Los avisos ya enviados se mantienen.",
  "planning.announce.withdrawn": "Anuncio retirado",
  "planning.setUp.title": "Configura tu gimnasio",
  "planning.setUp.list": "Primeros pasos",
  "planning.setUp.left_one": "Falta {{count}} paso",
  "planning.setUp.left_other": "Faltan {{count}} pasos",
  "planning.setUp.gym": "Confirma el nombre y la zona horaria",
  "planning.setUp.template": "Introduce el horario semanal",
  "planning.setUp.members": "Añade o importa a tus socios",
  "planning.setUp.week": "Crea y publica tu primera semana",
  "planning.gym.title": "Nombre y zona horaria",
  "planning.gym.intro":
    "Los socios ven este nombre, y las horas de las clases son de esta zona.",
  "planning.gym.confirm": "Confirmar",
  "planning.gym.name": "Nombre del gimnasio",
  "planning.gym.zone": "Zona horaria",
  "planning.gym.nowThere": "Allí es {{now}}.",
  "planning.gym.useZone": "Usar {{zone}}",
  "planning.gym.zoneSearch": "Buscar zonas",
  "planning.gym.zoneSearchHint":
    "Prueba con la ciudad grande más cercana, por su nombre en inglés.",
  "planning.gym.zoneNotFound":
    "Ninguna zona coincide. Prueba con la capital de tu país.",
  "planning.gym.zoneMoves_one":
    "{{count}} próxima clase mantiene su hora, ahora en la zona nueva, y sus recordatorios la siguen. Las clases pasadas no cambian.",
  "planning.gym.zoneMoves_other":
    "{{count}} próximas clases mantienen su hora, ahora en la zona nueva, y sus recordatorios las siguen. Las clases pasadas no cambian.",
  "planning.gym.zoneKeeps_other":
    "{{count}} clases, desde {{gymClass:class}}, no pueden ser a su hora en la zona nueva, así que empiezan cuando estaba previsto.",
  "planning.gym.zoneKeeps_one":
    "{{gymClass:class}} no puede ser a esa hora en la zona nueva, así que empieza cuando estaba previsto.",
};
