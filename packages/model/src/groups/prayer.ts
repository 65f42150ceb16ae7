import Joi from 'joi';
import type { Timestamp } from '../calendar';
import type { Person } from './group';
import { wordsKeys, type GroupWords } from './words';

export const prayerLimits = {
  body: 1000,
  updates: 20,
  openPerMember: 30,
  daysAfterAnswer: 90,
} as const;

export interface PrayerUpdate extends GroupWords {
  id: string;
  createdAt: Timestamp;
}

interface PrayerText extends GroupWords {
  /** Chosen by the device, so that sending again after a lost answer adds no second request. */
  id: string;
  createdAt: Timestamp;
  /** The oldest first. */
  updates: PrayerUpdate[];
  answeredAt: Timestamp | null;
}

/** A prayer request as a member sees it. */
export interface Prayer extends PrayerText {
  author: Person;
  /** Rises with an update and with the answer, and orders it among the group's notes. */
  activity: number;
  prayedCount: number;
  /** Whether the reader is among them. Nobody is told who the others are. */
  prayed: boolean;
  /** After a restore only its author sees it, until they confirm it. */
  suspended: boolean;
}

/** A request in its author's export. */
export interface OwnPrayer extends PrayerText {
  groupId: string;
}

export const prayerWordsSchema = Joi.object<GroupWords>(wordsKeys(prayerLimits.body));
