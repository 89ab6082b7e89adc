import { hoursSchema, MAX_REMARK_LENGTH, type Hours } from '../../../domain/near_me/hours';
import { readOsmRules } from './osmRules';
import { APPOINTMENT, sampleYear } from './sampleYear';

/** OpenStreetMap allows 255 characters; this leaves room for hours typed into a CSV file. */
const MAX_RULE_LENGTH = 1000;

function asText(text: string): Hours {
  const remark = text.replace(/^"([^"]*)"$/, '$1').slice(0, MAX_REMARK_LENGTH);
  // Text with figures in it may name times when no appointment is needed.
  const byAppointment = APPOINTMENT.test(remark) && !/\d/.test(remark);
  return { spans: [], remark, ...(byAppointment && { byAppointment }) };
}

function asRules(text: string): Hours | undefined {
  const rules = readOsmRules(text);
  const year = rules && sampleYear(rules);
  if (!rules || !year) return undefined;
  const { spans, closures, byAppointment } = year;
  if (spans.every((span) => span.unsure && span.open === span.close) && closures.length === 0) {
    return undefined;
  }
  // The package shuts calendar days where we shut whole nights, so the two would differ.
  const overnight =
    rules.overnight || spans.some(({ open, close }) => close !== '00:00' && close <= open);
  if (overnight && rules.datedClosures.length > 0) return undefined;
  const allClosures = [...closures, ...rules.datedClosures];
  return hoursSchema.safeParse({
    spans,
    ...(allClosures.length > 0 && { closures: allClosures }),
    ...(byAppointment && { byAppointment }),
    ...(rules.publicHolidays && { publicHolidays: rules.publicHolidays }),
    ...(rules.comments.length > 0 && { remark: rules.comments.join('\n') }),
  }).data;
}

function convert(text: string): Hours {
  if (text.length > MAX_RULE_LENGTH) return asText(text);
  try {
    return asRules(text) ?? asText(text);
  } catch {
    // The package throws on any value that it cannot read.
    return asText(text);
  }
}

/** Many venues keep the same hours, and reading them is the slow part. */
const converted = new Map<string, Hours>();

/**
 * Converts an OpenStreetMap `opening_hours` value. What our model cannot hold stays as text,
 * so its status is unknown. Blank text gives no hours.
 */
export function convertOsmHours(value: string): Hours | undefined {
  const text = value.trim();
  if (!text) return undefined;
  const hours = converted.get(text) ?? convert(text);
  converted.set(text, hours);
  return hours;
}
