import type { Language } from '../model';

/** Regular expression sources over the output of `splitWords`, joined with single spaces. */
export interface Grammar {
  start: string[];
  stop: string[];
  query: string[];
  /** What precedes the number in "intensity six". */
  intensityPrefix: string;
  /** What may follow it: "out of ten". */
  intensitySuffix: string;
  /** 1 to 10, with the homophones that recognisers write for them. */
  numbers: string[];
  /** Words that may precede or follow a command without changing its meaning. */
  fillers: string;
}

/** No command is a single word, a plea ("make it stop") or a question about the past. */
export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    start: [
      '(start|begin) (a |the |a new |new |another )?contraction',
      'start (contractions|timing|(the )?timer)',
      '(new|another) contraction',
      '(a |the )?contraction( is| s| has)? (starting|started)',
    ],
    stop: [
      '(stop|end|finish) (the )?contraction',
      'stop (contractions|timing|(the )?timer)',
      '(the )?contraction( is| s| has)? (over|done|finished|ended|stopped)',
    ],
    query: [
      'how (far apart|close together) are (they|(the |her )?contractions)',
      'how far apart',
      '(what s |what is |what was )?the (last )?interval',
      'last interval',
    ],
    intensityPrefix: '(the )?(intensity|strength)( is| was| of)?',
    intensitySuffix: '(out of )?(ten|10)',
    numbers: [
      'one|won',
      'two|to|too',
      'three',
      'four|for',
      'five',
      'six',
      'seven',
      'eight|ate',
      'nine',
      'ten',
    ],
    fillers: 'ok|okay|hey|please|now|right|alright|so|and|oh|uh|um|yes|yeah|thanks',
  },
  es: {
    start: [
      '(iniciar?|empezar|empieza|comenzar|comienza) (la |una |otra )?contraccion',
      '(iniciar?|empezar|empieza) (el )?cronometro',
      '(nueva|otra|inicio de( la)?) contraccion',
    ],
    stop: [
      '(parar|detener|deten|terminar?|finalizar?) (la )?contraccion',
      '(parar|detener|deten) (el )?cronometro',
      'fin de (la )?contraccion',
      'contraccion (terminada|finalizada)',
    ],
    query: [
      'cada cuanto( tiempo)? (son|vienen)( las contracciones)?',
      'cuanto tiempo (hay|pasa) entre (ellas|(las )?contracciones)',
      '(cual (es|fue) el (ultimo )?|ultimo )intervalo',
    ],
    intensityPrefix: '(la )?intensidad( es| de| es de)?',
    intensitySuffix: '(de |sobre )?(diez|10)',
    numbers: [
      'uno|una',
      'dos',
      'tres',
      'cuatro',
      'cinco',
      'seis',
      'siete',
      'ocho',
      'nueve',
      'diez',
    ],
    fillers: 'ok|vale|oye|por favor|ahora|ya|bueno|venga|y|eh|ay|gracias',
  },
  fr: {
    start: [
      '(demarre[rz]?|commence[rz]?|lance[rz]?) (la |une )?contractions?',
      '(demarre[rz]?|lance[rz]?) (le )?chrono',
      '(debut( de( la)?)?|nouvelle) contractions?',
      'la contraction commence',
    ],
    stop: [
      '(arrete[rz]?|termine[rz]?|stop|stoppe[rz]?) (la )?contraction',
      '(arrete[rz]?|stop|stoppe[rz]?) (le )?chrono',
      'fin( de( la)?)? contractions?',
      '(la )?contractions? (est )?(terminee?|finie?)s?',
    ],
    query: [
      'quel(le)? (est l )?(intervalle|ecart)( entre (elles|les contractions))?',
      '(elles sont )?espacees? de combien',
      'de combien sont elles espacees?',
      'dernier intervalle',
    ],
    intensityPrefix: '(l )?intensite( est| de| est de| a)?',
    intensitySuffix: '(sur )?(dix|10)',
    numbers: [
      'un|une',
      'deux',
      'trois',
      'quatre',
      'cinq',
      'six',
      'sept|cette',
      'huit',
      'neuf',
      'dix',
    ],
    fillers: 'ok|dis|s il (te|vous) plait|maintenant|allez|alors|bon|et|euh|oh|oui|merci',
  },
  de: {
    start: [
      '(die |eine )?wehen? (starten?|startet|beginnt)',
      'starte? (die |eine )?wehen?',
      'neue wehe',
      '(messung|timer) starten',
    ],
    stop: [
      '(die )?wehe (stoppen|stopp?|beenden|beendet|(ist )?(vorbei|zu ende)|ende)',
      'wehen (stoppen|stopp?|beenden)',
      '(stopp?|stoppe|beende) (die )?wehe',
      '(messung|timer) (stoppen|beenden)',
    ],
    query: [
      'wie (gross |lang )?(ist|war) der (letzte )?(wehen)?abstand',
      'wie weit (sind|liegen) (sie|die wehen) auseinander',
      'in welchem abstand kommen (sie|die wehen)',
      'welcher abstand',
    ],
    intensityPrefix: '(die )?(starke|intensitat)( ist| war)?',
    intensitySuffix: '(von )?(zehn|10)',
    numbers: [
      'eins',
      'zwei|zwo',
      'drei',
      'vier',
      'funf',
      'sechs',
      'sieben',
      'acht',
      'neun',
      'zehn',
    ],
    fillers: 'ok|okay|hey|bitte|jetzt|also|so|und|ah|ahm|oh|ja|danke',
  },
  pt: {
    start: [
      '(iniciar?|inicie|comecar?|comecou) (a |uma |outra )?contracao',
      '(iniciar?|inicie) (o )?cronometro',
      '(nova|outra|inicio d[ae]) contracao',
      '(a )?contracao (comecou|comecando)',
    ],
    stop: [
      '(parar|encerrar?|terminar|terminou|finalizar?|acabou) (a )?contracao',
      '(parar|pare) (o )?cronometro',
      'fim d[ae] contracao',
      '(a )?contracao (acabou|terminou|passou|parou)',
    ],
    query: [
      'qual (e |foi )?o (ultimo )?intervalo( entre (elas|as contracoes))?',
      'de quanto em quanto tempo( elas vem)?',
    ],
    intensityPrefix: '(a )?intensidade( e| foi| de)?',
    intensitySuffix: '(de |em )?(dez|10)',
    numbers: [
      'um|uma',
      'dois|duas',
      'tres',
      'quatro',
      'cinco',
      'seis',
      'sete',
      'oito',
      'nove',
      'dez',
    ],
    fillers: 'ok|ei|por favor|agora|ta|pronto|entao|e|ah|ai|sim|obrigad[oa]',
  },
};
