import type { notices as english } from "../en/notices";
import type { Translation } from "../types";

export const notices: Translation<typeof english> = {
  "notice.reminder": "Recordatorio",
  "notice.test": "Aviso de prueba",
  "notices.testBody": "Los avisos llegan a este dispositivo.",
  "notices.classIn": "{{name}} dentro de {{lead:minutes}}",
  "notices.reminderOf": "Recordatorio: {{gymClass:class}}",
  "notices.startsAt": "Hora de inicio: {{time:time}}",
  "notices.appDescription": "Reserva tus clases en {{name}}",
  "notices.channel": "Clases y avisos",
  "notices.tokenOrSubscription":
    "Indica el token de un teléfono o la suscripción de un navegador",
  "notices.unknownPushService":
    "Este servidor no envía a ese servicio de notificaciones",
  "notices.unusableKeys":
    "Esas no son las claves de una suscripción a notificaciones",

  "notices.title": "Avisos",
  "notices.titleWithNew": "Avisos, hay novedades",
  "notices.kept": "Últimos 90 días",
  "notices.emptyForMember":
    "Aquí verás los cambios en tus clases y las respuestas a tus solicitudes",
  "notices.emptyForDesk": "Aquí verás lo que necesite tu atención",
  "notices.new": "Nuevo",
  "notices.sent": "Enviado el {{when:when}}",
  "notices.view": "Ver",
  "notices.askRenewal": "Pedir renovación",
  "notices.andMore": "{{title}}, y {{others}} más",

  "notices.hint": "Recibe recordatorios y avisos",
  "notices.hintBlocked":
    "Permite las notificaciones en tu navegador para recibir recordatorios",
  "notices.hintHomeScreenForAlerts":
    "Añade la app a tu pantalla de inicio para recibir avisos",
  "notices.hintHomeScreen": "Ten la app en tu pantalla de inicio",
  "notices.turnOn": "Activar",
  "notices.how": "Cómo",
  "notices.add": "Añadir",
  "notices.dismiss": "Descartar",
  "notices.homeScreenTitle": "Añadir a la pantalla de inicio",
  "notices.homeScreenSteps":
    "Toca el botón Compartir del navegador y luego Añadir a pantalla de inicio. Abre la app desde su nuevo icono, entra y activa los avisos. Necesitas iOS 16.4 o posterior.",
  "notices.homeScreenPassword":
    "Elige antes tu propia contraseña: con la temporal no podrás entrar una segunda vez.",

  "notices.thisDevice": "Avisos en este dispositivo",
  "notices.on": "Sí",
  "notices.off": "No",
  "notices.delayed": "Con retraso",
  "notices.checking": "Comprobando…",
  "notices.statusOn": "Llegan aunque la app esté cerrada",
  "notices.statusDelayed":
    "Llegan al momento con la app abierta. Con la app cerrada pueden tardar horas.",
  "notices.statusOpenOnly":
    "Este navegador solo los muestra con la app abierta",
  "notices.statusAskable": "Toca para activarlos",
  "notices.statusDeniedPhone":
    "Toca para permitir las notificaciones en los ajustes del teléfono",
  "notices.statusDeniedBrowser":
    "Permite las notificaciones de este sitio en los ajustes del navegador",
  "notices.statusNeedsHomeScreen":
    "Añade antes la app a tu pantalla de inicio. Toca para ver cómo.",
  "notices.sendTest": "Enviar un aviso de prueba",
  "notices.testSent": "Prueba enviada. Debería llegar en unos segundos",
  "notices.testNotSent":
    "No se ha podido llegar a este dispositivo. Vuelve a abrir la app e inténtalo de nuevo",

  "notices.remindMe": "Recordatorio antes de la clase",
  "notices.timing": "Puntualidad",
  "notices.onTime": "Recordatorios a su hora",
  "notices.onTimeWhy":
    "Android puede retrasar un recordatorio hasta una hora si no permites que esta app programe alarmas.",
  "notices.allowAlarms": "Permitir alarmas",

  "notices.calendar": "Calendario",
  "notices.calendarSync": "Sincronizar calendario",
  "notices.calendarSyncDetail":
    "Guarda tus clases en un calendario de este teléfono",
  "notices.calendarSyncPhoneOnly":
    "Solo en la app del teléfono. Aquí, cada clase reservada tiene Añadir al calendario.",
  "notices.calendarSynced": "Tus clases están en tu calendario",
  "notices.chooseCalendar": "Elige un calendario",
  "notices.chooseCalendarWhy":
    "Este iPhone no tiene ningún calendario que se quede en el teléfono. Las clases que añadas a uno de estos se sincronizan con su cuenta.",
  "notices.chooseNoCalendar": "No añadir mis clases",
  "notices.calendarDenied":
    "El acceso al calendario está desactivado. Permítelo en los ajustes del teléfono e inténtalo de nuevo.",
  "notices.openSettings": "Abrir ajustes",
  "notices.addToCalendar": "Añadir al calendario",
  "notices.classInCalendar": "Esta clase está en tu calendario",
  "notices.offerSync": "¿Sincronizar el calendario?",
  "notices.offerSyncWhy":
    "Tus clases reservadas van a un calendario de este teléfono, y se mueven o se quitan cuando cambian.",
  "notices.withInstructor": "Con {{instructor}}",
  "notices.chosenFile": "Tu archivo",
};
