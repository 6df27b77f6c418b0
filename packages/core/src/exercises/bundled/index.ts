import type { Exercise } from '../exercise';
import { ABDOMEN_MOVEMENTS } from './abdomen';
import { ARM_MOVEMENTS } from './arms';
import { BACK_MOVEMENTS } from './back';
import { CHEST_MOVEMENTS } from './chest';
import { FULL_BODY_MOVEMENTS } from './full-body';
import { HIP_MOVEMENTS } from './hips';
import { LEG_MOVEMENTS } from './legs';
import { createVariants } from './movement';
import { SHOULDER_MOVEMENTS } from './shoulders';

/** Sessions store these ids, so an id is never renamed or removed. */
export const BUNDLED_EXERCISES: readonly Exercise[] = [
  ...CHEST_MOVEMENTS,
  ...SHOULDER_MOVEMENTS,
  ...ARM_MOVEMENTS,
  ...BACK_MOVEMENTS,
  ...LEG_MOVEMENTS,
  ...HIP_MOVEMENTS,
  ...ABDOMEN_MOVEMENTS,
  ...FULL_BODY_MOVEMENTS,
].flatMap(createVariants);
