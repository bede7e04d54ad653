export const FLITE_PATH = '/preview/speech';

export const FLITE_VOICES = ['rms', 'slt', 'awb', 'kal16'] as const;
