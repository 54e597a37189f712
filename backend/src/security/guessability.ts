// In a file of its own, so that the word lists load on first use and not at every start.
import { msg, type Message } from "@gym/contract";
import { ZxcvbnFactory } from "@zxcvbn-ts/core";
import { adjacencyGraphs, dictionary } from "@zxcvbn-ts/language-common";

/** On zxcvbn's scale of 0 to 4: at least a hundred million guesses. */
const MIN_SCORE = 3;

/** What speakers of the app's other languages think of first. The library's common words are mostly English. */
const LOCAL_WORDS =
  `contraseña contrasena clave gimnasio entrenador deporte teamo tequiero hola españa futbol realmadrid
  parola palestra allenamento ciao amore tiamo italia calcio juventus napoli fitness`.split(
    /\s+/,
  );

// The estimate runs on the serving thread and slows with length, so only the start of a long password is judged.
const estimator = new ZxcvbnFactory({
  dictionary: { ...dictionary, local: LOCAL_WORDS },
  graphs: adjacencyGraphs,
  maxLength: 48,
});

export function guessableBecause(
  password: string,
  knownWords: string[],
): Message | undefined {
  const { score, sequence } = estimator.check(password, knownWords);
  if (score >= MIN_SCORE) return undefined;
  const onlyPattern = sequence.length === 1 && sequence[0]?.pattern;
  if (onlyPattern === "dictionary") return msg("password.common");
  if (onlyPattern === "repeat") return msg("password.repeats");
  return msg("password.guessable");
}
