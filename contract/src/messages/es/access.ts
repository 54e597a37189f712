import type { access as english } from "../en/access";
import type { Translation } from "../types";

export const access: Translation<typeof english> = {
  "refusal.BAD_CREDENTIALS": "El correo y la contraseña no coinciden",
  "refusal.TOKEN_INVALID": "Entra para continuar",
  "refusal.SIGNED_OUT": "Se ha cerrado tu acceso en este dispositivo",
  "refusal.ACCOUNT_INACTIVE": "Pide tu acceso en recepción",
  "refusal.TEMPORARY_PASSWORD_EXPIRED":
    "Tu contraseña temporal ha caducado. Pide una nueva en recepción",
  "refusal.PASSWORD_CHANGE_REQUIRED":
    "Elige tu propia contraseña para continuar",
  "refusal.WRONG_PASSWORD": "Esa no es tu contraseña actual",
  "refusal.EMAIL_TAKEN": "Alguien ya tiene ese correo",
  "refusal.LAST_STAFF":
    "El gimnasio necesita al menos una cuenta de personal activa",
  "refusal.MEMBER_ACTIVE": "Desactiva antes a este socio",
  "refusal.MEMBER_ERASED": "Los datos personales de este socio se han borrado",
  "refusal.MEMBER_INACTIVE": "Este socio está desactivado",
  "refusal.SECOND_FACTOR_REQUIRED":
    "Escribe el código de tu app de autenticación",
  "refusal.TEMPORARY_PASSWORD_IN_USE":
    "Esta contraseña temporal ya se usa en otro dispositivo. Elige allí tu propia contraseña y entra aquí con ella. Si ese dispositivo no es tuyo, pide una nueva en recepción",
  "refusal.SECOND_FACTOR_SETUP_REQUIRED":
    "Configura la verificación en dos pasos para continuar",
  "refusal.PASSWORD_NEEDED": "Vuelve a escribir tu contraseña para hacerlo",
  "refusal.SECOND_FACTOR_ON": "La verificación en dos pasos ya está activada",
  "refusal.SECOND_FACTOR_OFF":
    "La verificación en dos pasos no está configurada",
  "refusal.SECOND_FACTOR_MANDATORY":
    "El gimnasio exige al personal la verificación en dos pasos",
  "refusal.NO_EMAIL": "Una contraseña tiene que ir con un correo",
  "refusal.NO_SIGN_IN": "Da acceso antes a este socio",
  "refusal.HAS_SIGN_IN":
    "Este socio ya tiene acceso. Restablécelo si necesita una contraseña nueva",
  "signedOut.signed_out": "Has salido",
  "signedOut.other_device":
    "Este dispositivo se ha desconectado desde otro de los tuyos",
  "signedOut.password_changed":
    "Tu contraseña se ha cambiado en otro dispositivo. Entra con la nueva",
  "signedOut.reset":
    "El gimnasio ha restablecido tu contraseña. Entra con la temporal que te han dado",
  "signedOut.staff": "El gimnasio ha desconectado todos tus dispositivos",
  "signedOut.deactivated": "Tu acceso estuvo desactivado. Vuelve a entrar",
  "signedOut.access_removed":
    "El gimnasio ha quitado tu acceso. Pregunta en recepción",
  "signedOut.slip_used":
    "Tu contraseña temporal se ha usado en otro dispositivo. Si no has sido tú, pide una nueva en recepción",
  "signedOut.restored":
    "El gimnasio ha vuelto a una copia de seguridad. Vuelve a entrar",
  "signedOut.token_reused":
    "Hemos desconectado este dispositivo para proteger tu cuenta. Vuelve a entrar",
  "signedOut.lapsed": "Ha pasado demasiado tiempo. Vuelve a entrar",
  "notice.new_device": "Nuevo acceso",
  "notice.account_changed": "Tu cuenta",
  "notice.deletion_asked": "Solicitud de borrado",
  "access.newDevice":
    "Alguien ha entrado en tu cuenta desde {{device}}, {{when:when}}. Si no has sido tú, cambia tu contraseña.",
  "access.newUnnamedDevice":
    "Alguien ha entrado en tu cuenta desde un dispositivo nuevo, {{when:when}}. Si no has sido tú, cambia tu contraseña.",
  "access.emailAlert":
    "El gimnasio ha cambiado tu correo. A partir de ahora, entra con {{email}}.",
  "access.roleAlert.member": "Tu cuenta es ahora de socio.",
  "access.roleAlert.coach":
    "Tu cuenta es ahora de entrenador. Si tenías plazas, se te han devuelto.",
  "access.roleAlert.staff":
    "Tu cuenta es ahora de personal. Si tenías plazas, se te han devuelto.",
  "access.closedByDeactivation": "La cuenta se ha desactivado",
  "access.closedByRole": "La cuenta ya no es de socio",
  "access.clockInDoubt":
    "El servidor del gimnasio tiene mal la fecha. Inténtalo más tarde",
  "access.erasedName": "Socio borrado",
  "access.emailTakenBy": "{{name}} ya tiene ese correo",
  "access.roleNeedsEmail": "El personal y los entrenadores necesitan un correo",
  "access.endsBeforeStart": "El fin no puede ser anterior al inicio",
  "access.enterEmail": "Escribe tu correo",
  "access.waitSeconds_one":
    "Demasiados intentos. Espera {{count}} segundo y vuelve a probar",
  "access.waitSeconds_other":
    "Demasiados intentos. Espera {{count}} segundos y vuelve a probar",
  "access.waitMinutes_one":
    "Demasiados intentos. Espera {{count}} minuto y vuelve a probar",
  "access.waitMinutes_other":
    "Demasiados intentos. Espera {{count}} minutos y vuelve a probar",
  "password.enter": "Escribe tu contraseña",
  "password.enterCurrent": "Escribe tu contraseña actual",
  "password.tooShort": "Usa al menos {{min}} caracteres",
  "password.common": "Es una de las contraseñas más comunes. Elige otra",
  "password.breached":
    "Esa contraseña se ha filtrado en otros sitios. Elige otra",
  "password.repeats": "Unos pocos caracteres repetidos son fáciles de adivinar",
  "password.guessable":
    "Es fácil de adivinar, como las contraseñas más comunes. Prueba con varias palabras sin relación",
  "password.personal":
    "Una contraseña hecha con tu nombre o tu correo es fácil de adivinar",
  "password.gymName":
    "Una contraseña hecha con el nombre del gimnasio es fácil de adivinar",
  "password.isTemporary": "Esa es la contraseña temporal. Elige una tuya",
  "password.isCurrent": "Esa es tu contraseña actual. Elige otra",
  "factor.enterCode": "Escribe el código",
  "factor.wrongCode":
    "El código es incorrecto o ya se ha usado. Prueba con el siguiente",
  "deletion.alert":
    "Alguien ha pedido que se borre su cuenta. Aparece al principio de Socios.",
  "deletion.closedAlert":
    "El gimnasio ha cerrado tu solicitud sin borrar tu cuenta. Si no lo esperabas, pregunta en recepción.",
  "role.member": "Socio",
  "role.coach": "Entrenador",
  "role.staff": "Personal",
  "access.fullName": "Nombre completo",
  "access.email": "Correo",
  "access.temporaryPassword": "Contraseña temporal",
  "slip.heading": "{{gym}}: acceso de {{name}}",
  "slip.scan": "Apunta al código con la cámara del móvil para entrar.",
  "slip.where": "Usa la app del gimnasio o abre {{address}}",
  "slip.email": "Correo: {{email}}",
  "slip.password": "Contraseña temporal: {{password}}",
  "slip.deadline_one":
    "Entra antes de {{count}} día y elige tu propia contraseña.",
  "slip.deadline_other":
    "Entra antes de {{count}} días y elige tu propia contraseña.",
  "slip.link": "O entra con un toque: {{link}}",
  "slip.linkHeading": "Enlace de acceso",
  "slip.printAll": "Imprimir hojas de acceso",
  "slip.saveText": "Guardar o compartir hojas",
  "slip.saveCsv": "Guardar como CSV",
  "history.account": "Cuenta",
  "history.change": "{{from}} → {{to}}",
  "history.nothing": "Nada",
  "history.created": "Cuenta creada",
  "history.imported": "Importada de una lista",
  "history.reset": "Acceso restablecido",
  "history.signed_out_everywhere": "Dispositivos desconectados",
  "history.name_changed": "Nombre corregido",
  "history.email_changed": "Correo corregido",
  "history.made_staff": "Pasa a personal",
  "history.made_coach": "Pasa a entrenador",
  "history.made_member": "Pasa a socio",
  "history.deactivated": "Cuenta desactivada",
  "history.reactivated": "Cuenta reactivada",
  "history.erased": "Datos personales borrados",
  "history.password_chosen": "Contraseña elegida",
  "history.suspended": "Abono suspendido",
  "history.resumed": "Abono reanudado",
  "history.end_date_changed": "Fecha de fin corregida",
  "history.start_date_changed": "Fecha de inicio corregida",
  "history.plan_changed": "Plan cambiado",
  "history.renewed": "Abono renovado",
  "history.extended": "Abono prolongado",
  "history.extension_taken_back": "Prórroga retirada",
  "history.paused": "Pausa añadida",
  "history.pause_changed": "Pausa cambiada",
  "history.pause_removed": "Pausa eliminada",
  "history.phone_changed": "Teléfono cambiado",
  "history.note_changed": "Nota cambiada",
  "history.instructor_changed": "Nombre en el horario cambiado",
  "history.access_given": "Acceso dado",
  "history.second_factor_on": "Verificación en dos pasos activada",
  "history.second_factor_off": "Verificación en dos pasos desactivada",
  "history.recovery_codes_renewed": "Nuevos códigos de emergencia",
  "history.recovery_code_used": "Código de emergencia usado",
  "history.deletion_asked": "Borrado solicitado",
  "history.deletion_dropped": "Solicitud de borrado cerrada",
  "history.other": "Cuenta modificada",
  "access.password": "Contraseña",
  "access.phone": "Teléfono",
  "access.note": "Nota",
  "access.noteHint": "Solo la ve el personal.",
  "access.role": "Rol",
  "access.instructor": "Nombre en el horario",
  "access.instructorHint": "Verá primero las clases de este monitor.",
  "access.instructors": "Monitores de la plantilla",
  "access.ownClasses": "Sus clases",
  "access.emailHint": "Entra con este correo.",
  "access.ownEmailHint": "Entras con este correo.",
  "access.emailOptional":
    "Entra con este correo. Si no tiene, recepción le hace las reservas.",
  "access.continue": "Continuar",
  "access.signOut": "Salir",
  "access.signOutAnyway": "Salir de todos modos",
  "access.passwordFirstTitle": "¿Eliges antes una contraseña?",
  "access.passwordFirstIntro":
    "Sin ella necesitas tu hoja de acceso para volver a entrar, y quien la encuentre puede entrar en tu cuenta.",
  "access.passwordFirst": "Elegir contraseña",
  "access.yourAccount": "Tu cuenta",
  "access.thisApp": "Esta app",
  "access.version": "Versión",
  "access.unknownVersion": "Desconocida",
  "access.crashReports": "Enviar informes de fallos",
  "access.crashReportsDetail": "Anónimos, y solo al gimnasio",
  "access.details": "Datos",
  "access.section": "Acceso",
  "access.status": "Estado",
  "access.lastsUntil": "La contraseña vale hasta: {{when:when}}",
  "access.lastSignIn": "Último acceso",
  "access.never": "Nunca",
  "access.nameAndEmail": "Nombre y correo",
  "access.phoneAndNote": "Teléfono y nota",
  "access.noEmail": "Sin correo",
  "access.detailsSaved": "Datos guardados",
  "access.losesSignIn":
    "Sin correo, sus dispositivos se desconectan y no podrá entrar. Recepción podrá seguir haciéndole las reservas.",
  "access.give": "Dar acceso",
  "access.giveTitle": "Dar acceso a {{name}}",
  "access.giveAndShow": "Dar acceso y ver contraseña",
  "access.roleTitle": "Rol de {{name}}",
  "access.ownRoleTitle": "Tu rol",
  "access.changeRole": "Cambiar rol",
  "access.roleChanged": "Rol cambiado",
  "access.joinsWarning":
    "Solo los socios tienen plaza, así que sus plazas fijas quedan en reposo. Conserva su saldo. Si su contraseña es corta, tendrá que elegir una más larga.",
  "access.ownRoleWarning":
    "Pierdes las pantallas del personal al momento, y solo un compañero puede devolvértelas.",
  "role.member.can": "Reserva sus propias clases.",
  "role.coach.can":
    "Ve la semana y quién va a cada clase, pasa lista y apunta a quien llega sin reserva.",
  "role.staff.can": "Lo ve y lo cambia todo, también el acceso de los demás.",
  "accessState.deactivated": "Desactivado",
  "accessState.noSignIn": "Sin acceso",
  "accessState.active": "Activo",
  "accessState.expired": "Contraseña temporal caducada",
  "accessState.neverSignedIn": "Nunca ha entrado",
  "accessState.temporary": "Contraseña temporal hasta el {{day:dayMonth}}",
  "signIn.subtitle": "Entra para reservar tus clases",
  "signIn.action": "Entrar",
  "signIn.accessEnded": "Tu acceso ha terminado. Pide tu acceso en recepción",
  "signIn.alreadyIn": "Ya has entrado",
  "signIn.switchTitle": "¿Cambiar de cuenta?",
  "signIn.switchIntro":
    "Este enlace entra como {{email}}. Si lo usas, {{name}} sale de este dispositivo.",
  "signIn.switch": "Cambiar de cuenta",
  "signIn.stay": "Seguir con esta cuenta",
  "password.current": "Contraseña actual",
  "password.new": "Contraseña nueva",
  "password.yours": "Tu contraseña",
  "password.hint":
    "Al menos {{min}} caracteres. Varias palabras sin relación funcionan bien.",
  "password.choose": "Elige tu contraseña",
  "password.chooseIntro":
    "Entrarás con ella y con {{email}}. La temporal vale hasta el {{day:dayMonth}}, y solo en este dispositivo.",
  "password.change": "Cambiar contraseña",
  "password.changeIntro": "Esto desconecta tus otros dispositivos.",
  "password.save": "Guardar contraseña",
  "password.saved": "Contraseña guardada",
  "password.changed":
    "Contraseña cambiada. Tus otros dispositivos se han desconectado",
  "password.whyExpired":
    "La temporal ha caducado. Si sales ahora, tendrás que pedir una nueva en recepción.",
  "password.whyTemporary":
    "Tu cuenta ve datos de otras personas, así que necesita una contraseña que solo sepas tú.",
  "password.whyShort":
    "Tu cuenta ve ahora datos de otras personas, así que necesita una contraseña más larga.",
  "password.confirmTitle": "Confirma que eres tú",
  "password.confirmIntro":
    "Este cambio necesita tu contraseña. No se te volverá a pedir en diez minutos.",
  "factor.title": "Verificación en dos pasos",
  "factor.on": "Activada",
  "factor.off": "No",
  "factor.recommended": "Recomendada para quien trabaja en el gimnasio",
  "factor.urge":
    "Tu contraseña abre los datos de todos los socios. Añade un código de una app de autenticación para que no baste con robarla.",
  "factor.whyRequired":
    "El gimnasio se la exige al personal. Necesitarás una app de autenticación en el móvil.",
  "factor.setUp": "Configurar la verificación",
  "factor.intro":
    "Para entrar hará falta también un código de una app de autenticación de tu móvil. Escribe tu contraseña para empezar.",
  "factor.linkTitle": "Añádela a tu app",
  "factor.linkIntro":
    "Escanea el QR con una app de autenticación o escribe la clave en ella. Luego escribe aquí el código que muestre.",
  "factor.qr": "Código QR para una app de autenticación",
  "factor.openApp": "Abrir en la app de autenticación",
  "factor.noApp":
    "No hay ninguna app de autenticación. Instala una o copia la clave",
  "factor.key": "Clave",
  "factor.code": "Código",
  "factor.codeHint": "Las seis cifras de tu app de autenticación.",
  "factor.signInHint":
    "Escribe las seis cifras de tu app de autenticación o uno de tus códigos de emergencia.",
  "factor.turnOn": "Activar",
  "factor.isOn": "La verificación en dos pasos está activada",
  "factor.isOff": "Verificación en dos pasos desactivada",
  "factor.codesLeft_one": "Te queda {{count}} código de emergencia.",
  "factor.codesLeft_other": "Te quedan {{count}} códigos de emergencia.",
  "factor.newCodes": "Nuevos códigos de emergencia",
  "factor.newCodesIntro": "Los que tienes ahora dejarán de valer.",
  "factor.turnOff": "Desactivar",
  "factor.turnOffTitle": "¿Desactivar la verificación en dos pasos?",
  "factor.turnOffIntro": "Bastará con tu contraseña para entrar.",
  "factor.codesTitle": "Guarda tus códigos de emergencia",
  "factor.codesIntro":
    "Si pierdes el móvil, cada uno te deja entrar una vez. Solo se muestran ahora. No los guardes en ese móvil.",
  "factor.codes": "Códigos de emergencia",
  "factor.codesFile":
    "{{gym}}: códigos de emergencia. Cada uno vale una vez, junto con tu contraseña.",
  "factor.codesGone": "Los códigos no se pueden volver a mostrar.",
  "factor.saveCodes": "Guardar en un archivo",
  "factor.codesKept": "Ya los he guardado",
  "factor.requireRow": "Exigir dos pasos al personal",
  "factor.requireTitle": "¿Exigir al personal la verificación en dos pasos?",
  "factor.requireIntro":
    "Quien no la tenga deberá configurarla antes de hacer nada más.",
  "factor.requireIntroWithoutOwn":
    "Quien no la tenga deberá configurarla antes de hacer nada más. Tú también, ahora mismo.",
  "factor.require": "Exigirla",
  "factor.unrequireTitle": "¿Dejar de exigir la verificación en dos pasos?",
  "factor.unrequireIntro": "Quien la tenga la conserva hasta que la desactive.",
  "factor.unrequire": "Dejar de exigirla",
  "devices.title": "Dispositivos conectados",
  "devices.unnamed": "Dispositivo sin nombre",
  "devices.this": "Este dispositivo",
  "devices.lastUsed": "Último uso: {{when:when}}",
  "devices.since": "Desde: {{when:when}}",
  "devices.signOutThis": "Salir de este dispositivo",
  "devices.signOutNamed": "Desconectar {{name}}",
  "devices.signedOut": "Desconectado",
  "devices.isSignedOut": "{{name}}: dispositivo desconectado",
  "devices.others": "Desconectar los demás",
  "devices.othersTitle": "¿Desconectar tus otros dispositivos?",
  "devices.othersIntro":
    "Solo este sigue conectado. Tu contraseña sigue valiendo.",
  "devices.advice":
    "Si no reconoces alguno, cambia tu contraseña. Así se desconectan todos los demás.",
  "newMember.title.member": "Nuevo socio",
  "newMember.title.coach": "Nuevo entrenador",
  "newMember.title.staff": "Nueva cuenta de personal",
  "newMember.membership": "Abono",
  "newMember.sessions": "Sesiones",
  "newMember.starts": "Empieza",
  "newMember.ends": "Termina",
  "newMember.create": "Crear y ver contraseña",
  "newMember.createWithout": "Crear sin acceso",
  "newMember.added": "Alta de {{name}}, sin acceso",
  "newMember.openHolder": "Abrir ese socio",
  "newMember.passwordPlaceholder": "Se crea sola",
  "newMember.passwordHint": "Déjala vacía para obtener una fácil de dictar.",
  "handover.title": "Acceso de {{name}}",
  "handover.intro":
    "La contraseña solo se muestra ahora. Vale en un dispositivo, hasta el {{day:dayMonth}}.",
  "handover.notShown":
    "Tu intento anterior funcionó, y su contraseña ya se ha usado o sustituido. Restablece su acceso si aún necesita una.",
  "handover.qr": "Código QR para entrar",
  "handover.scan": "Con la cámara de su móvil abre la app y ya está dentro.",
  "handover.localAddress":
    "Este código lleva a {{address}}, que solo se abre en este ordenador. Abre la app en la dirección del gimnasio para obtener uno que sirva en un móvil.",
  "handover.print": "Imprimir",
  "handover.share": "Compartir",
  "handover.copy": "Copiar",
  "handover.copied": "Copiado",
  "handover.signedIn": "{{name}} ya ha entrado.",
  "handover.closeTitle": "¿Cerrar del todo?",
  "handover.closeIntro": "La contraseña no se puede volver a mostrar.",
  "handover.goBack": "Volver",
  "commitments.bookings_one": "{{count}} reserva cancelada y devuelta",
  "commitments.bookings_other": "{{count}} reservas canceladas y devueltas",
  "commitments.waitlistEntries_one": "Sale de {{count}} lista de espera",
  "commitments.waitlistEntries_other": "Sale de {{count}} listas de espera",
  "commitments.requests_one": "{{count}} solicitud cerrada",
  "commitments.requests_other": "{{count}} solicitudes cerradas",
  "commitments.devices_one": "{{count}} dispositivo desconectado",
  "commitments.devices_other": "{{count}} dispositivos desconectados",
  "reset.row": "Restablecer acceso",
  "reset.title": "¿Restablecer la contraseña de {{name}}?",
  "reset.intro":
    "Comprueba antes quién lo pide. Su contraseña deja de valer y recibes una temporal para entregarle.",
  "reset.introWithFactor":
    "Comprueba antes quién lo pide. Su contraseña deja de valer, se desactiva la verificación en dos pasos y recibes una contraseña temporal para entregarle.",
  "reset.action": "Restablecer contraseña",
  "everywhere.title": "¿Desconectar todos los dispositivos de {{name}}?",
  "everywhere.ownTitle": "¿Desconectar todos tus dispositivos?",
  "everywhere.intro":
    "Su contraseña sigue valiendo. Para un móvil perdido o compartido.",
  "everywhere.ownIntro": "También este. Tu contraseña sigue valiendo.",
  "everywhere.action": "Desconectar dispositivos",
  "everyone.title": "¿Desconectar a todos?",
  "everyone.intro_one":
    "{{count}} persona tendrá que volver a entrar y no recibirá avisos hasta entonces. Las contraseñas siguen valiendo. Este dispositivo sigue conectado.",
  "everyone.intro_other":
    "{{count}} personas tendrán que volver a entrar y no recibirán avisos hasta entonces. Las contraseñas siguen valiendo. Este dispositivo sigue conectado.",
  "everyone.action": "Desconectar a todos",
  "deactivate.title": "¿Desactivar a {{name}}?",
  "deactivate.ownTitle": "¿Desactivar tu propia cuenta?",
  "deactivate.intro":
    "Pierde el acceso al momento. Si se reactiva, recupera el acceso y el saldo, pero no sus plazas.",
  "deactivate.ownIntro":
    "Sales al momento, y solo un compañero puede devolverte el acceso.",
  "deactivate.action": "Desactivar",
  "deactivate.done": "Cuenta de {{name}} desactivada",
  "reactivate.title": "¿Reactivar a {{name}}?",
  "reactivate.intro":
    "Podrá volver a entrar, con el saldo que tenía. Las reservas canceladas no vuelven.",
  "reactivate.introExpired":
    "Su contraseña temporal ha caducado, así que no podrá entrar hasta que la restablezcas. Puedes hacerlo a continuación. Su saldo sigue igual.",
  "reactivate.introNoSignIn":
    "Recepción podrá volver a hacerle reservas, con el saldo que tenía. No tiene acceso a la app.",
  "reactivate.action": "Reactivar",
  "reactivate.canSignIn": "{{name}} puede volver a entrar",
  "reactivate.done": "Cuenta de {{name}} reactivada",
  "erase.row": "Borrar datos personales",
  "erase.title": "¿Borrar los datos de {{name}}?",
  "erase.intro":
    "Se borran su nombre, correo, teléfono, notas y avisos, y su saldo ya no se podrá usar. No se puede deshacer.",
  "erase.action": "Borrar para siempre",
  "deletion.ask": "Pedir que borren mi cuenta",
  "deletion.askTitle": "¿Pedir al gimnasio que borre tu cuenta?",
  "deletion.askIntro":
    "El personal recibe tu solicitud. Cuando borre la cuenta, tu nombre, tus datos de contacto y tus notas desaparecen para siempre, junto con las reservas y sesiones que te queden.",
  "deletion.send": "Enviar solicitud",
  "deletion.sent": "Solicitud enviada al gimnasio",
  "deletion.pending": "Borrado solicitado",
  "deletion.askedOn": "Pedido el {{day:dayMonth}}. Aún puedes retirarlo.",
  "deletion.withdrawTitle": "¿Conservar tu cuenta?",
  "deletion.withdrawIntro": "Esto retira tu solicitud de borrado.",
  "deletion.withdraw": "Conservar mi cuenta",
  "deletion.withdrawn": "Solicitud retirada",
  "deletion.waiting_one": "{{count}} persona ha pedido que se borre su cuenta.",
  "deletion.waiting_other":
    "{{count}} personas han pedido que se borre su cuenta.",
  "deletion.open": "Abrir a {{name}}",
  "deletion.forStaff":
    "El {{day:dayMonth}} pidió que se borre su cuenta. Desactívala y luego borra sus datos personales.",
  "deletion.close": "Cerrar sin borrar",
  "deletion.closeTitle": "¿Cerrar esta solicitud?",
  "deletion.closeIntro": "No se borra nada, y {{name}} recibe un aviso.",
  "privacy.title": "Privacidad",
  "privacy.label": "Qué se guarda, dónde y cuánto tiempo",
  "privacy.pageTitle": "{{gym}}: privacidad",
  "privacy.intro":
    "{{gym}} guarda tus datos en su propio servidor y solo los usa para gestionar sus clases y abonos. No hay rastreo, publicidad ni datos de pago.",
  "privacy.rightsTitle": "Consultar, corregir y borrar",
  "privacy.rights":
    "Pide en recepción ver o corregir lo que se guarda sobre ti. Para que se borre tu cuenta, pídelo allí, o entra y elige Pedir que borren mi cuenta, en Tu cuenta.",
  "privacy.openApp": "Abrir la app",
  "privacy.account.what": "Tu cuenta",
  "privacy.account.detail":
    "Nombre, correo, teléfono, idioma, un hash de tu contraseña, y la clave y el hash de los códigos de emergencia de la verificación en dos pasos. Cada cambio en la cuenta, con quién lo hizo y los valores anterior y nuevo.",
  "privacy.account.kept":
    "En el servidor del gimnasio, hasta que el gimnasio la borre.",
  "privacy.note.what": "La nota de recepción",
  "privacy.note.detail":
    "El personal puede guardar una nota sobre ti, que nadie más ve en la app.",
  "privacy.note.kept":
    "En el servidor del gimnasio, hasta que el gimnasio borre tu cuenta.",
  "privacy.training.what": "Tu actividad",
  "privacy.training.detail":
    "Abono, pausas, reservas, asistencia, listas de espera, vales, plazas fijas y solicitudes con sus notas. El personal puede leerlos. Un entrenador ve los nombres de cada clase.",
  "privacy.training.kept":
    "En el servidor del gimnasio. Al borrar tu cuenta se quitan de ellos tu nombre y tus notas.",
  "privacy.signIns.what": "Tus accesos",
  "privacy.signIns.detail":
    "El modelo, la versión de la app y el último uso de cada dispositivo, y el hash de una clave aleatoria con la que el servidor lo reconoce. Ninguna dirección de red.",
  "privacy.signIns.kept":
    "En el servidor del gimnasio, hasta 180 días después del último uso. El hash se queda hasta que se borre tu cuenta.",
  "privacy.alerts.what": "Avisos",
  "privacy.alerts.detail":
    "Los avisos que se te enviaron, si cada uno se vio o llegó a un móvil, y qué clases se recordaron a un navegador.",
  "privacy.alerts.kept":
    "En el servidor del gimnasio, 90 días. El registro de un recordatorio se borra un día después de su clase.",
  "privacy.push.what": "Avisos con la app cerrada",
  "privacy.push.detail":
    "Con los avisos activados, el gimnasio guarda la dirección push de tu dispositivo. Un aviso a un navegador va cifrado y pasa por el servicio de su fabricante, que ve cuándo se envió y la dirección web del gimnasio, pero no su texto. Si el gimnasio usa un servidor de reenvío, un aviso a la app del móvil pasa por Apple o Google, que pueden leerlo. Las notas y los motivos nunca van en un push.",
  "privacy.push.kept": "La dirección push se borra cuando sales.",
  "privacy.retries.what": "Reintentos y contraseñas erróneas",
  "privacy.retries.detail":
    "La respuesta a cada cambio que haces, para que un reintento no haga nada dos veces. Recuentos de accesos y contraseñas erróneas, bajo un hash del correo y de la red.",
  "privacy.retries.kept": "En el servidor del gimnasio, 2 días.",
  "privacy.crashes.what": "Informes de fallos",
  "privacy.crashes.detail":
    "El error, la versión de la app y el día. Nada que diga quién lo envió. Puedes desactivarlos.",
  "privacy.crashes.kept": "En el servidor del gimnasio, 30 días.",
  "privacy.backups.what": "Copias de seguridad",
  "privacy.backups.detail": "Copias de todo lo anterior.",
  "privacy.backups.kept":
    "Las diarias, 7 días; las semanales, 4 semanas; y las mensuales, 6 meses, así que una persona borrada desaparece de todas en 6 meses. Las hechas a mano, o antes de una actualización o una restauración, se quedan hasta que el gimnasio las borre.",
  "privacy.device.what": "En tu dispositivo",
  "privacy.device.detail":
    "Tu acceso, una copia de tu horario para usar sin conexión, recordatorios y eventos del calendario.",
  "privacy.device.kept":
    "Hasta que sales. Después quedan tu correo, el idioma y la clave aleatoria del dispositivo.",
};
