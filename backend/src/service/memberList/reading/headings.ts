// The headings that surely name each field, in English, Spanish and Italian.
import type { ImportField } from "@gym/contract";

const WHOSE = "((member|client|customer) )?";
const UNIT =
  "(sessions?|credits?|class(es)?|visits?|lessons?|punches|sesiones|clases|creditos|ingressi|lezioni|sessioni|crediti|entrate)";
const LEFT =
  "(left|remaining|balance|available|unused|restantes?|disponibles|pendientes|saldo|rimanenti|rimast[ie]|residu[ie]|restanti|disponibili)";
const USED =
  "(used|taken|attended|spent|consumed|usad[ao]s|utilizad[ao]s|consumid[ao]s|gastad[ao]s|realizadas|usat[ie]|utilizzat[ie]|effettuat[ie]|fatt[ie])";
const TOTAL =
  "(total|purchased|bought|paid|totales|contratad[ao]s|comprad[ao]s|total[ei]|acquistat[ie])";
const MEMBERSHIP = "(membership|plan|pass|contract|abono|abbonamento)";
const OWN =
  "(primary|main|personal|private|home|work|contact|login|account|member|client|customer|user|your|principal|principale|personale|contacto|socio|cliente|1)";
const COUNT_OF = "((no|number|num|n|numero) )?";

/** Both orders, as in "sessions left" and "remaining sessions". */
const unitsThatAre = (state: string): string =>
  `${COUNT_OF}(${UNIT} ?${state}|${state} ?${UNIT})`;

/** A heading of this shape is the balance when it stands alone, and the total beside a count of those used. */
export const BARE_UNIT = new RegExp(`^${COUNT_OF}${UNIT}$`);

/**
 * Each list runs from the surest heading to the loosest, and must match the whole of one. A heading is first put in
 * lower case, with no accents, punctuation or small words such as "of" and "de".
 */
const PATTERNS: Record<ImportField, string[]> = {
  email: [
    "(direccion |indirizzo )?(e ?mail|mail|correo|courriel|posta)( address| adresse| electronico| elettronica)?",
    `(${OWN} )*e ?mail( address)?( ${OWN})?`,
  ],
  fullName: [
    "(full|member|client|customer|display) ?name|nombre (completo|apellidos?|socio|cliente)|apellidos? nombre|nome (completo|cognome|socio|cliente)|cognome nome|nominativo|name surname|first last name",
    "name|names|nombre|nome|nom",
    "(member|client|customer|athlete)s?|soci[oa]?s?|client(es?|i)|alumn[oa]|iscritt[oi]|atleta",
  ],
  firstName: [
    `${WHOSE}(first ?name|given ?name|forename|first|middle ?name|vorname|prenom)s?|nombre pila|segundo nombre`,
  ],
  lastName: [
    `${WHOSE}(last ?name|sur ?name|family ?name|last|nachname|cognome)|(primer |segundo )?apellidos?( ?[12])?`,
  ],
  phone: [
    `${WHOSE}(phone )?(mobile|cell)( ?phone)?( number| no)?|(numero |telefono )?(movil|celular|cellulare)`,
    `${WHOSE}((tele)?phone|tel|contact (number|phone))( ?number| no)?|(numero )?(telefono|tlf|tfno)`,
    "(home|primary|main) phone|whatsapp",
  ],
  status: [
    "((account|member|membership|client|customer) )?status|(estado|situacion|stato)( socio| cliente| abono| abbonamento)?|(is )?active|activ[oa]|attiv[oa]",
  ],
  plan: [
    "(membership |current )?plan( name)?|(tipo |nombre )?(plan|tarifa)|piano",
    "membership( name| type)?|package|pricing option|(tipo )?(abono|bono|abbonamento)|membresia|modalidad|pacchetto",
  ],
  startDate: [
    `(${MEMBERSHIP} )?(start ?date|starts?|valid from)|(fecha |data )?(inicio|inizio)( ${MEMBERSHIP})?`,
  ],
  endDate: [
    `(${MEMBERSHIP} )?(end ?date|ends?|expiry ?date|expiration ?date|expiry|expiration|expires)( on| at)?|(fecha |data )?(fin|final|finalizacion|vencimiento|caducidad|fine|scadenza|termine)( ${MEMBERSHIP})?`,
    `((${MEMBERSHIP}|${UNIT}|current|member|package|subscription|pricing|option|access|account|paid|active|valid|good|date) )*(expir\\w*|exp|ends?|ending|until|through|thru|valid to)( date| on| at)?|vence|caduca|scade|(valid[oa] )?(hasta|fino)`,
    "(next )?renewal( date| due)?|renews( on)?|(fecha |proxima )?renovacion|(data |prossimo )?rinnovo",
  ],
  sessionsLeft: [unitsThatAre(LEFT), `.*\\b${unitsThatAre(LEFT)}\\b.*`, LEFT],
  sessionsTotal: [unitsThatAre(TOTAL)],
  sessionsUsed: [unitsThatAre(USED), USED],
  fixedDays: [
    "(fixed|regular|standing|recurring) (days?|slots?|class(es)?|times?|bookings?)|(dias?|plazas?|horarios?|clases?) fij[ao]s?|(giorn[oi]|post[oi]|orari?o?|lezion[ei]) fiss[aeio]",
  ],
  note: [
    "(staff )?(notes?|comments?|remarks?)|notas?|observaciones|comentarios?|annotazioni|commenti|osservazioni",
  ],
  planSessions: ["plan sessions|sesiones plan|ingressi piano"],
  weeklyLimit: ["weekly limit|limite semanal|limite settimanale"],
};

export const HEADINGS = Object.entries(PATTERNS).map(([field, patterns]) => ({
  field: field as ImportField,
  patterns: patterns.map((pattern) => new RegExp(`^(${pattern})$`)),
}));

export const SMALL_WORDS = new Set(
  "of and de del la el y di dell della il e al".split(" "),
);

/** Words that make a heading mean something else, such as "Emergency email" or "Medical certificate expires". */
export const UNRELATED =
  /\b(emergency|guardian|parent|card|opt|consent|subscribed?|verified|marketing|(days|weeks|months) (left|remaining|until|to)|make ?ups?|waiver|medical|certificate|insurance|trial|pause|freeze|frozen|hold|password)\b/;

/** A heading whose column says yes or no. */
export const ACTIVE_HEADING = /^((is )?active|activ[oa]|attiv[oa])$/;

/** A heading that may be about sessions or about money. */
export const BARE_BALANCE = /^(balance|saldo)$/;

/** Brackets that say only how to fill a column in. Any others are part of its meaning, as in "Sessions (used)". */
export const FORMAT_HINT =
  /[([]\s*([dmyag]{2,4}([^a-z][dmyag]{2,4})+|optional|required|opcional|obligatorio|facoltativo|obbligatorio|date|utc|text|count|number|first.*last|\W*)\s*[)\]]/gi;
