import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 200;

/** A value for opacity or a transform that eases to `target`, or jumps if motion is reduced. */
export function useEased(
  target: number,
  initial: number = target,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));
  const reduced = useReducedMotion();
  useEffect(() => {
    const motion = Animated.timing(value, {
      toValue: target,
      duration: reduced ? 0 : DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return () => motion.stop();
  }, [value, target, reduced]);
  return value;
}
