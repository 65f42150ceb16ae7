import { foldWord } from '../scanner/characters';

// What the words around a number say of it. Each pattern is tried on folded text, and has English,
// Portuguese and Spanish together.

function anyOf(words: string): RegExp {
  return new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})\\b`);
}

/** Songs and poems have verses too. */
export const song = anyOf(`
  hymns? hymnal songs?(?!_(?:in|of)) chorus bridge stanzas? poem sonnet lyrics sing sang sung
  choir band rehearsal set_?list worship_set piano anthem carol
  hinos? hinario harpa musicas? cancao louvor refrao estrofes? poema soneto cantar cantamos
  ensaio banda teclado violao
  himnos? himnario cancion canto coro estrofas? ensayo guitarra`);

/** Other books have chapters too. */
export const otherWork = anyOf(`
  book_club novel textbook workbook manual handbook guide booklet course catechism confessions?
  institutes commentary biography homework bylaws isbn pages pp(?=\\.) (?:his|her|new|\\w+['’]s)_book
  clube apostila revista curso catecismo confissao confissoes comentario biografia paginas? pag
  romance tarefa seu_livro estatuto regimento enciclica episodio
  club_de novela cuaderno folleto guia confesion confesiones tarea su_libro temporada`);

export const version = anyOf(`
  version budget deck slides file draft app software update updated firmware release logo pdf doc
  versao arquivo aplicativo rascunho planilha archivo aplicacion borrador programa`);

export const clock = anyOf(`
  service services meeting meet doors starts? begins? lunch dinner breakfast coffee rehearsal
  practice minutes? mins? timestamp recording video audio podcast clip sunday saturday friday
  thursday wednesday tuesday monday tomorrow tonight ratio
  culto cultos missa reuniao almoco jantar cafe ensaio minutos? gravacao comeca horario domingo
  sabado sexta quinta quarta terca amanha
  servicio misa reunion almuerzo cena desayuno ensayo grabacion empieza viernes jueves miercoles
  martes lunes`);

/** Anywhere before "(3-5)", it counts something other than verses. */
export const tally = anyOf(`
  ages aged score scores won beat pages pp tournament
  idades? placar paginas torneio edades resultado marcador torneo`);

/** The same, just before it. */
export const counted = anyOf(`
  grades? questions? slides? weeks? days? years? kids teens people lost
  anos perguntas? semanas? dias? criancas pessoas preguntas? ninos personas`);

/** After "verse 3 of", these still mean the Bible. */
export const scripture = anyOf(`
  letter epistle gospel passage text psalm chapter reading same course this_book the_book(?!_\\w)
  carta epistola evangelho passagem texto salmo capitulo cap leitura mesmo novo
  evangelio pasaje lectura mismo nuevo`);

/** Before a reference: it is only cited. */
export const citing = anyOf(`
  cf cfr cp see compare also like echoes quotes quoting parallel cross ref refs background illustration
  contexto ilustracao ilustracion trasfondo
  ver veja vide conferir compar\\w+ tambem lembra cita citando apoio vease tambien recuerda apoyo`);

/** Before a reference: the note goes there. */
export const turning = anyOf(`
  turn turned turning open opened went moved go read reading today
  abra abram abrimos vamos passou lemos ler leitura hoje
  abran vayamos pasamos leimos leer lectura hoy`);

/** Before a reference: it is what the note is about. */
export const mainText = anyOf(`
  text passage sermon scripture main preaching message lesson gospel
  texto passagem sermao pregacao mensagem principal evangelho base
  pasaje predica predicacion mensaje evangelio`);

export const there = anyOf('there ali alli ahi');
export const back = anyOf(`
  back_(?:in|to|at) our_(?:text|passage) voltando noss[oa]_(?:texto|passagem)
  volviendo nuestro_(?:texto|pasaje)`);

const reach = 90;
const upToSentenceEnd = /^.*(?:(?:[a-z]{4}|[\d)*_])\.|[!?;])\s/;
const fromSentenceEnd = /[.!?;](?:\s.*|$)/;

/** The sentence up to a position, as typed. Its reach is bounded, so that scanning stays linear. */
export function sentenceBefore(text: string, at: number): string {
  return text.slice(Math.max(0, at - reach), at).replace(upToSentenceEnd, '');
}

export function wordsBefore(text: string, at: number): string {
  return foldWord(sentenceBefore(text, at));
}

export function wordsAfter(text: string, at: number): string {
  return foldWord(text.slice(at, at + reach)).replace(fromSentenceEnd, '');
}

/** The last few words of a stretch. */
export function lastWords(words: string, count: number): string {
  return words.trim().split(' ').slice(-count).join(' ');
}
