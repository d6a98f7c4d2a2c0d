import type { Language } from '@/domain/model';

interface Utterances {
  start: string[];
  stop: string[];
  query: string[];
  /** Each means an intensity of 6. */
  intensity: string[];
  /** Ordinary talk in a labour room. */
  talk: string[];
}

export const UTTERANCES: Record<Language, Utterances> = {
  en: {
    start: [
      'Start contraction',
      'START CONTRACTION!',
      'okay, start a contraction please',
      'Albora, new contraction',
      'contraction’s starting',
      'start the timer',
      'start contraction start contraction',
    ],
    stop: [
      'Stop contraction.',
      'stop the contraction now',
      'contraction is over',
      'end contraction',
      'stop timing',
    ],
    query: [
      'How far apart are they?',
      'how far apart are the contractions',
      'what’s the last interval',
    ],
    intensity: ['intensity six', 'Intensity: 6', 'the intensity was 6 out of 10', 'intensity 6/10'],
    talk: [
      'stop',
      'start',
      'contraction',
      'six',
      'don’t stop',
      'when did the contraction start',
      'please make it stop',
      'don’t stop contraction',
      'did the contraction stop',
      'is the contraction over',
      'please stop the contractions',
      'they can give her something to start contractions',
      'the contraction started an hour ago',
      'you just say start contraction',
      'how far apart were they last time',
      'how far is the hospital',
      'start the car',
      'it’s starting to hurt',
      'intensity eleven',
      'intensity 0',
      'intensity 6.5',
      'the intensity is too much',
      'Siri, start contraction in Albora',
      'start contraction stop contraction',
    ],
  },
  es: {
    start: [
      'Iniciar contracción',
      'iniciar contraccion',
      'Empezar contracción',
      'vale, empieza otra contracción',
      '¡Nueva contracción!',
    ],
    stop: [
      'Parar contracción',
      'detener la contracción por favor',
      'fin de la contracción',
      'terminar contraccion',
    ],
    query: [
      '¿Cada cuánto son?',
      'cada cuanto vienen las contracciones',
      '¿cuál fue el último intervalo?',
    ],
    intensity: ['intensidad seis', 'Intensidad 6', 'intensidad de seis sobre diez'],
    talk: [
      'para',
      'no pares',
      '¿cuándo empezó la contracción?',
      'por favor haz que pare',
      'para la contracción',
      'respira para la contracción',
      'no puedo parar la contracción',
      'avísame cuando empieza la contracción',
      '¿cada cuánto son las visitas?',
      'que paren las contracciones',
      'intensidad once',
    ],
  },
  fr: {
    start: [
      'Début de contraction',
      'debut contraction',
      'Démarrer la contraction',
      'démarrez contraction',
      'allez, nouvelle contraction',
    ],
    stop: [
      'Fin de contraction',
      'arrêter la contraction',
      'stop contraction',
      'la contraction est finie',
    ],
    query: [
      'Quel est l’intervalle ?',
      "quel est l'intervalle entre les contractions",
      'elles sont espacées de combien',
    ],
    intensity: ['intensité six', 'Intensite 6', 'intensité de 6 sur 10'],
    talk: [
      'arrête',
      'n’arrête pas',
      'quand a commencé la contraction ?',
      'faites que ça s’arrête',
      'arrêtez les contractions',
      'c’est bientôt la fin de la contraction',
      'dis-moi quand la contraction commence',
      'est-ce que la contraction est finie',
      'la contraction n’est pas finie',
      'intensité onze',
    ],
  },
  de: {
    start: [
      'Wehe starten',
      'WEHE STARTEN',
      'okay, neue Wehe',
      'starte eine Wehe',
      'die Wehe beginnt jetzt',
    ],
    stop: ['Wehe stoppen', 'Wehe stopp', 'beende die Wehe bitte', 'Wehe vorbei'],
    query: [
      'Wie ist der Abstand?',
      'wie groß ist der Abstand',
      'wie gross war der letzte Abstand',
      'wie weit liegen die Wehen auseinander',
    ],
    intensity: ['Stärke sechs', 'starke 6', 'Intensität sechs von zehn'],
    talk: [
      'stopp',
      'nicht aufhören',
      'wann hat die Wehe angefangen',
      'mach bitte, dass es aufhört',
      'ist die Wehe vorbei',
      'die Wehe ist nicht vorbei',
      'sag Bescheid, wenn die Wehe beginnt',
      'eine starke Wehe',
      'kann man die Wehen stoppen',
      'wie weit ist der Muttermund',
      'Stärke elf',
    ],
  },
  pt: {
    start: [
      'Iniciar contração',
      'iniciar contracao',
      'começar a contração agora',
      'Nova contração!',
    ],
    stop: [
      'Parar contração',
      'fim da contração',
      'a contração acabou',
      'encerrar contracao por favor',
    ],
    query: [
      'Qual é o intervalo?',
      'qual o intervalo entre as contrações',
      'de quanto em quanto tempo elas vêm',
    ],
    intensity: ['intensidade seis', 'Intensidade 6', 'intensidade 6 de 10'],
    talk: [
      'para',
      'não para',
      'quando começou a contração?',
      'por favor faz parar',
      'para a contração',
      'respira para a contração',
      'a contração não acabou',
      'a contração começou faz uma hora',
      'não dá para parar a contração',
      'intensidade onze',
    ],
  },
};
