// Every language but English is model-translated.

export interface CueWords {
  warmup: string;
  listen: string;
  practice: string;
  recap: string;
  round: string;
  tempo: string;
  getReady: string;
  referenceMissing: string;
  finish: string;
  /** Goes between the parts of a cue. */
  comma: string;
}

interface CueCatalogue {
  /** The regions in which phones speak the language. The first serves everywhere else. */
  voices: [string, ...string[]];
  words: CueWords;
}

export const CUES = {
  en: {
    voices: ['en-US', 'en-GB', 'en-AU', 'en-IE', 'en-IN', 'en-ZA'],
    words: {
      warmup: 'Warm-up',
      listen: 'Listen',
      practice: 'Practice',
      recap: 'Recap',
      round: 'round {{round}} of {{rounds}}',
      tempo: 'tempo {{bpm}}',
      getReady: 'get ready to play',
      referenceMissing: 'Reference missing',
      finish: 'Session complete',
      comma: ', ',
    },
  },
  de: {
    voices: ['de-DE'],
    words: {
      warmup: 'Einspielen',
      listen: 'Zuhören',
      practice: 'Üben',
      recap: 'Aufnahme',
      round: 'Runde {{round}} von {{rounds}}',
      tempo: 'Tempo {{bpm}}',
      getReady: 'mach dich bereit',
      referenceMissing: 'Referenz fehlt',
      finish: 'Übungseinheit beendet',
      comma: ', ',
    },
  },
  es: {
    voices: ['es-MX', 'es-ES'],
    words: {
      warmup: 'Calentamiento',
      listen: 'Escucha',
      practice: 'Practica',
      recap: 'Grabación',
      round: 'ronda {{round}} de {{rounds}}',
      tempo: 'tempo {{bpm}}',
      getReady: 'prepárate para tocar',
      referenceMissing: 'Falta la referencia',
      finish: 'Sesión completada',
      comma: ', ',
    },
  },
  fr: {
    voices: ['fr-FR', 'fr-CA'],
    words: {
      warmup: 'Échauffement',
      listen: 'Écoute',
      practice: 'À vous de jouer',
      recap: 'Enregistrement',
      round: 'tour {{round}} sur {{rounds}}',
      tempo: 'tempo {{bpm}}',
      getReady: 'préparez-vous à jouer',
      referenceMissing: 'Référence manquante',
      finish: 'Séance terminée',
      comma: ', ',
    },
  },
  it: {
    voices: ['it-IT'],
    words: {
      warmup: 'Riscaldamento',
      listen: 'Ascolta',
      practice: 'Suona',
      recap: 'Registrazione',
      round: 'giro {{round}} di {{rounds}}',
      tempo: 'metronomo a {{bpm}}',
      getReady: 'preparati a suonare',
      referenceMissing: 'Manca il brano di riferimento',
      finish: 'Sessione completata',
      comma: ', ',
    },
  },
  pt: {
    voices: ['pt-BR', 'pt-PT'],
    words: {
      warmup: 'Aquecimento',
      listen: 'Ouça',
      practice: 'Pratique',
      recap: 'Gravação',
      round: 'rodada {{round}} de {{rounds}}',
      tempo: 'andamento {{bpm}}',
      getReady: 'prepare-se para tocar',
      referenceMissing: 'Falta a referência',
      finish: 'Sessão concluída',
      comma: ', ',
    },
  },
  nl: {
    voices: ['nl-NL', 'nl-BE'],
    words: {
      warmup: 'Inspelen',
      listen: 'Luisteren',
      practice: 'Oefenen',
      recap: 'Opname',
      round: 'ronde {{round}} van {{rounds}}',
      tempo: 'tempo {{bpm}}',
      getReady: 'maak je klaar',
      referenceMissing: 'Referentie ontbreekt',
      finish: 'Sessie voltooid',
      comma: ', ',
    },
  },
  ru: {
    voices: ['ru-RU'],
    words: {
      warmup: 'Разминка',
      listen: 'Слушайте',
      practice: 'Играйте',
      recap: 'Запись',
      round: 'круг {{round}} из {{rounds}}',
      tempo: 'темп {{bpm}}',
      getReady: 'приготовьтесь играть',
      referenceMissing: 'Нет образца',
      finish: 'Занятие окончено',
      comma: ', ',
    },
  },
  ja: {
    voices: ['ja-JP'],
    words: {
      warmup: 'ウォームアップ',
      listen: '聴きましょう',
      practice: '練習しましょう',
      recap: '録画',
      round: '全{{rounds}}回中{{round}}回目',
      tempo: 'テンポ{{bpm}}',
      getReady: '演奏の準備をしてください',
      referenceMissing: 'お手本の音源がありません',
      finish: '練習終了です',
      comma: '、',
    },
  },
  ko: {
    voices: ['ko-KR'],
    words: {
      warmup: '워밍업',
      listen: '듣기',
      practice: '연습',
      recap: '녹화',
      round: '총 {{rounds}}회 중 {{round}}회차',
      tempo: '템포 {{bpm}}',
      getReady: '연주를 준비하세요',
      referenceMissing: '참고 음원이 없습니다',
      finish: '연습이 끝났습니다',
      comma: ', ',
    },
  },
  'zh-Hans': {
    voices: ['zh-CN'],
    words: {
      warmup: '热身',
      listen: '聆听',
      practice: '练习',
      recap: '录像回顾',
      round: '第{{round}}轮，共{{rounds}}轮',
      tempo: '速度{{bpm}}',
      getReady: '请准备演奏',
      referenceMissing: '缺少示范音频',
      finish: '练习完成',
      comma: '，',
    },
  },
  'zh-Hant': {
    voices: ['zh-TW', 'zh-HK'],
    words: {
      warmup: '暖身',
      listen: '聆聽',
      practice: '練習',
      recap: '錄影回顧',
      round: '第{{round}}輪，共{{rounds}}輪',
      tempo: '速度{{bpm}}',
      getReady: '請準備演奏',
      referenceMissing: '缺少示範音檔',
      finish: '練習完成',
      comma: '，',
    },
  },
} satisfies Record<string, CueCatalogue>;
