// Folded words that tell a reference from prose. Each list has English, Portuguese and Spanish
// together, because people mix languages within a note.

function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Before a name: it is a book. */
export const readingVerbs = wordSet(`
  read reread reading cf cfr cp compare study studying studied memorise memorize memorised
  memorized meditate preach preached preaching quote quoted quotes cited cites recite exegete turn
  ler leia leiam li lemos leu lendo reler releia lido estudar estude estudamos estudando memorizar
  decorar meditar medite pregar pregou pregando citou cita conferir confira conf comparar abram
  leer lee lea lean leed lei leimos leyo leyendo releer estudiar estudiamos estudiando predicar
  predico cito repasar abran`);

export const studyNouns = wordSet(`
  book gospel prophet letter epistle passage scripture scriptures bible sermon homework devotional
  commentary readings
  livro evangelho profeta carta epistola passagem texto textos leitura leituras biblia sermao
  pregacao estudo devocional homilia base
  libro evangelio pasaje lectura lecturas predicacion predica estudio segun`);

export const pointers = wordSet('see in ver veja vejam vide vease vea em en');

/** Skipped on the way back to a word that says something. */
export const personLinks = wordSet(`
  to with w up off for a ao o com c para pro pra dom dr padre al con el don
  little baby brother sister son irmao irma filho filha hermano hermana hijo hija`);

/** Before a name: a clause starts, so the name may be its subject. */
export const conjunctions = wordSet(`
  if when what while whereas because since until how why where although though unless whether
  but so as that here there now yet even only indeed perhaps maybe think believe notice`);

export const topicLinks = wordSet(`
  of on from at about also through according st saint
  de do da sobre tambem sao santo del tambien san`);

/** Before a name: it is a person. */
export const personCues = wordSet(`
  call called calling phone phoned ring rang texted email emailed meet met meeting pick picked
  drop dropped collect visit visited give gave given giving owe owes owed pay paid lend lent loaned
  send sent ask asked tell told remind bring brought buy bought sold handed offer offered invite
  invited beat
  saw got made showed wrote thanked reminded uncle aunt cousin mr mrs coach thanks dear
  ligar liguei ligue telefonar buscar busquei pegar levar levei encontrar encontrei encontro
  visitar visitei dei deu dar devo deve pagar paguei pagou emprestei emprestar mandei mandar enviar
  enviei pedi pedir avisar entregar entreguei comprei comprar vendi tio tia primo sr sra
  llamar llame llama recoger llevar lleve di dio debo debe pague pago preste prestar mande envie
  entregue compre conoci vuelo viaje autobus tren`);

/** Before "with" and a name: it is a person. "La santa cena Mateo 26,26" has no "con". */
export const occasions = wordSet(`
  lunch dinner breakfast coffee appointment rehearsal practice ride shift interview
  reuniao almoco jantar cafe ensaio consulta carona
  cita reunion almuerzo cena desayuno ensayo`);

/** Before names, even with a colon or "of": their numbers are ages, dates or scores. */
export const rosters = wordSet(`
  ages birthday birthdays scores seats idades aniversario placar edades cumpleanos marcador`);

/** Before a name: it is a street, a building or a version of a document. */
export const placeCues = wordSet(`
  handout draft document doc form worksheet workbook spreadsheet sheet table row version manual
  policy firmware drawing template schedule bylaws budget building floor
  rua avenida av travessa alameda praca largo bairro edificio condominio residencial bloco torre
  colegio escola hospital tabela planilha apostila folha linha
  calle avda plaza paseo pasaje carrera colonia barrio bloque piso escuela tabla hoja fila`);

/** Soon after a number: it counts something on paper. */
export const documents = wordSet(`
  worksheet workbook spreadsheet handout draft textbook form list play hymnal menu
  apostila planilha tabela folha lista peca hinario bloco andar
  hoja tabla cuaderno himnario piso bloque`);

/** Before a noun: it is only a noun. */
export const determiners = wordSet(`
  the these those this that my our your his her their some both all other two three lucky page
  phone room hymn house bus kind random good
  os as nos dos aos pelos esses estes seus meus nossos alguns outros bons sao foram
  los las unos estos esos sus mis nuestros algunos otros son fueron estan`);

/** Before a digit: the digit counts days or steps, and is no book's ordinal. */
export const countingLabels = wordSet(`
  day week month step point part session question page item no verse chapter volume vol
  dia semana mes passo ponto parte sessao pergunta pagina versiculo capitulo
  paso punto sesion pregunta`);

export const months = wordSet(`
  january february march april june july august september october november december
  jan feb apr jun jul aug sep sept oct nov dec
  janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro fev
  enero febrero marzo mayo junio julio septiembre octubre noviembre diciembre
  abr dez dic ene`);

/** After a number: it is an amount, whatever name stands before it. */
export const units = wordSet(`
  times seconds secs minute minutes min mins hour hours hr hrs days nights weeks months year years
  yrs yo chapters verses pages percent dollar dollars bucks cents pounds quid euro euros usd eur
  centuries decades miles mile foot feet ft inches km kg lb lbs oz cm mm ml mg kb mb gb gallons million thousand hundred
  vez vezes segundos minuto minutos hora horas hs dias noites semanas meses ano anos capitulos
  versiculos versos paginas reais centavos mil milhoes seculos decadas quilos metros litros gramas
  veces siglos noches pesos dolares soles quetzales bolivares kilos gramos millones`);

/** Things that are counted but do not look plural. */
export const countedWords = wordSet(`
  people children men women folk staff sheep fish teeth dozen
  more other extra new old big small large spare free good different whole full separate empty
  page copy copie time day week night month book ticket box point goal chair table seat kid boy
  girl student adult guest friend sibling brother sister son daughter item thing question answer
  sticker pencil pen sheet slide photo picture song hymn bible card letter email message text
  spot space place slot line word task job bag bottle cup coffee pizza sandwich cookie loave apple
  egg key shirt vote run win lap game lesson class classe session volunteer visitor member reason
  dia semana mes noite pagina copia livro caixa real ponto gol
  noche libro caja peso dolar punto`);

/** What follows a reference in a sentence, and never follows an amount. */
export const followers = wordSet(`
  is was has does as its this his us thus plus versus vs perhaps always sometimes besides
  afterwards towards across unless yes are were and but or in on at to for with from by about where
  when which that the a an we i you he she it they then also again today tomorrow tonight next
  because since while whereas if so how why what there here these those
  says tells shows teaches speaks talks reads gives describes explains records reminds calls asks
  begins starts opens ends closes continues contains covers includes presents reveals declares
  states makes takes puts sets lists warns promises mentions follows comes goes deals focuses
  offers provides introduces recounts narrates portrays depicts emphasizes emphasises highlights
  echoes quotes cites uses adds seems looks feels means matters helps invites urges commands
  encourages challenges answers addresses defines compares contrasts connects links parallels
  mirrors repeats retells reports relates summarizes summarises affirms confirms suggests argues
  insists stresses illustrates demonstrates proves brings keeps leads turns moves shifts builds
  stands fits applies belongs happens occurs appears remains becomes gets holds paints traces
  unpacks expands inspires prays sounds sings cries pleads comforts assures centers centres
  revolves hinges marks pictures features concerns discusses explores examines outlines details
  concludes finishes ties draws lays works runs needs deserves fulfils fulfills predicts foretells announces proclaims celebrates notes
  mais mas pois depois antes apos atras nos dos das aos os pelos pelas nas eles elas apenas jesus
  deus traz
  es los las les despues ademas entonces mientras pues tras nosotros ellos dios quizas lunes martes
  miercoles jueves viernes`);

/** After a word that ends in "s": that word is a verb, since an object follows. */
export const objectWords = wordSet(`
  the a an us me everything nothing it them you him how why what that this these our his her their every all jesus god christ`);
