import { Problem } from '@cad-gis-field/core/problems';
import { i18n } from './index';

/** Words a refusal, or any other failure, for the user. */
export function problemText(error: unknown): string {
  if (error instanceof Problem) {
    return i18n.t(error.key, { defaultValue: error.template, replace: error.params });
  }
  const reason = error instanceof Error ? error.message : String(error);
  return i18n.t('common.failure', { reason });
}
