import { z } from 'zod';
import { i18n } from '@/i18n';

export const projectNameField = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('projects.nameMissing') });
