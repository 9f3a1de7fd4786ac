import { i18n } from '../../i18n';
import type { ExportEntry, ExportScope } from '../../types/export';
import type { Language } from '../../types/records';
import { toCalendarDate } from '../calendarDate';

// File systems allow 255 bytes. A code point takes up to 4, and the other parts under 60 in all.
const MAX_PART_CODE_POINT_COUNT = 45;

/** Keeps letters, digits and hyphens, which every file system, URL and mail program accepts. */
function sanitizePart(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  return [...words.join(' ')].slice(0, MAX_PART_CODE_POINT_COUNT).join('').trim();
}

/** Returns a name such as "Maths - Class 3 - Homework", without an extension. */
export function createExportBaseName(
  scopeType: ExportScope['type'],
  { folder, classEntry, section, kind }: ExportEntry,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const className = t('common.className', { number: classEntry.number });
  const sectionName = t(`common.sections.${section}`);
  const scopeParts = {
    folder: [toCalendarDate(Date.now())],
    class: [className],
    section: [className, sectionName],
    block: [className, sectionName, t(`common.blockKinds.${kind}`)],
  };
  return [sanitizePart(folder.name) || t('common.appName'), ...scopeParts[scopeType]].join(' - ');
}
