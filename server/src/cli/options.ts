import { LANGUAGES, positionQuerySchema } from '@rugiada/contract';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import { DATE_ORDERS } from '../stations/timestamps';

/** Adapts a schema to commander, which prefixes the message with the option and its value. */
export function createArgumentParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(`The value ${result.error.issues[0]?.message}.`);
    }
    return result.data;
  };
}

export const parseDateArgument = createArgumentParser(
  z.iso.date({ error: 'must be a calendar date as YYYY-MM-DD' })
);

export function createLatitudeOption(): Option {
  return new Option('--lat <degrees>', 'latitude in decimal degrees, such as 41.13')
    .argParser(createArgumentParser(positionQuerySchema.shape.lat))
    .makeOptionMandatory();
}

export function createLongitudeOption(): Option {
  return new Option('--lon <degrees>', 'longitude in decimal degrees, such as 14.78')
    .argParser(createArgumentParser(positionQuerySchema.shape.lon))
    .makeOptionMandatory();
}

export function createDateOrderOption(): Option {
  return new Option(
    '--date-order <order>',
    'whether 03/04/2026 is day first or month first'
  ).choices(DATE_ORDERS);
}

export function createLanguageOption(): Option {
  return new Option('--lang <language>', 'language of the text').choices(LANGUAGES).default('it');
}
