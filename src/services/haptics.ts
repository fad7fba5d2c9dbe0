export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}
