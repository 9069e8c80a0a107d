import type { Attributes } from '@cad-gis-field/core/model';
import { z } from 'zod';
import { i18n } from '@/i18n';

export interface AttributeRow {
  key: string;
  value: string;
}

export const attributeRows = (attributes: Attributes): AttributeRow[] =>
  Object.entries(attributes).map(([key, value]) => ({ key, value }));

/** A form field that turns the editor's rows back into attributes. Blank rows are dropped. */
export const attributesField = z
  .array(z.object({ key: z.string().trim(), value: z.string() }))
  .transform((rows, context): Attributes => {
    const entries = new Map<string, string>();
    rows.forEach(({ key, value }, index) => {
      if (key === '' && value.trim() === '') return;
      if (key === '' || entries.has(key)) {
        const message = i18n.t(`common.attributes.${key === '' ? 'keyMissing' : 'keyRepeated'}`);
        context.addIssue({ code: 'custom', path: [index, 'key'], message });
      }
      entries.set(key, value);
    });
    return Object.fromEntries(entries);
  });
