import { z } from 'zod';

import {
  chosenPlaceSchema,
  meetingPlaceIdSchema,
  requiredPlaceSchema,
  wallTimeSchema,
} from '@/core/places/meeting-schema';

import { REPEATS } from './dip';
import { GROUP_NAME_MAX_LENGTH, MESSAGE_MAX_LENGTH, ROLES } from './group';

const groupFields = z.object({
  name: z
    .string('groups.errors.name')
    .trim()
    .min(1, 'groups.errors.name')
    .max(GROUP_NAME_MAX_LENGTH, 'groups.errors.nameLength'),
  /** A picture in base64. `null` removes the logo, and leaving it out keeps it. */
  logo: z.string().nullish(),
});

export const groupFormSchema = groupFields.extend({ place: chosenPlaceSchema });

export const groupSchema = groupFields.extend({ placeId: meetingPlaceIdSchema.nullish() });
export type GroupRequest = z.infer<typeof groupSchema>;

export const newGroupSchema = groupSchema.extend({ id: z.uuid() });

export const groupQuery = z.object({
  q: z.string().trim().max(GROUP_NAME_MAX_LENGTH).default(''),
  mine: z.enum(['joined', 'organised', 'none']).optional(),
});

export const roleSchema = z.object({ role: z.enum(ROLES) });

export const messageSchema = z.object({
  id: z.uuid(),
  text: z
    .string('groups.errors.message')
    .trim()
    .min(1, 'groups.errors.message')
    .max(MESSAGE_MAX_LENGTH, 'groups.errors.messageLength'),
});

const dipFields = z.object({ firstAt: wallTimeSchema, repeat: z.enum(REPEATS) });

export const dipFormSchema = dipFields.extend({ place: requiredPlaceSchema });

export const newDipSchema = dipFields.extend({
  id: z.uuid(),
  timeZone: z.string().max(64),
  placeId: meetingPlaceIdSchema,
});
export type NewDip = z.infer<typeof newDipSchema>;
