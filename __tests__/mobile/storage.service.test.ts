import { z } from 'zod';

import { createStorageService, createStoredListSchema } from '@/services/storage.service';

import { createFakeKeyValueStorage } from '../support/mobile/testDevice';

function defineNumberList(keyValueStorage) {
  return createStorageService(keyValueStorage).defineValue({
    key: 'numbers',
    schema: createStoredListSchema(z.number()),
    defaultValue: [],
  });
}

async function loadNumberList(storedText) {
  const keyValueStorage = createFakeKeyValueStorage();
  keyValueStorage.items.set('rugiada.numbers', storedText);
  const numberList = defineNumberList(keyValueStorage);
  await numberList.load();
  return numberList.getValue();
}

describe('stored value', () => {
  afterEach(() => jest.restoreAllMocks());

  it('is written with its format version', async () => {
    const keyValueStorage = createFakeKeyValueStorage();

    await defineNumberList(keyValueStorage).update(() => [1]);

    expect(keyValueStorage.items.get('rugiada.numbers')).toBe('{"formatVersion":1,"value":[1]}');
  });

  it('drops only the corrupt item of a list', async () => {
    expect(await loadNumberList('{"formatVersion":1,"value":[1,"two",3]}')).toEqual([1, 3]);
  });

  it('has its default value when the stored text is truncated', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    expect(await loadNumberList('{"formatVersion":1,"val')).toEqual([]);
  });

  it('applies concurrent updates in order', async () => {
    const numberList = defineNumberList(createFakeKeyValueStorage());

    await Promise.all([1, 2, 3].map(number => numberList.update(numbers => [...numbers, number])));

    expect(numberList.getValue()).toEqual([1, 2, 3]);
  });

  it('reads the stored value before an update that precedes load', async () => {
    const keyValueStorage = createFakeKeyValueStorage();
    await defineNumberList(keyValueStorage).update(() => [1]);
    const numberList = defineNumberList(keyValueStorage);

    await numberList.update(numbers => [...numbers, 2]);

    expect(numberList.getValue()).toEqual([1, 2]);
  });

  it('keeps its value when a write fails', async () => {
    const keyValueStorage = createFakeKeyValueStorage();
    keyValueStorage.setItem.mockRejectedValue(new Error('Disk full'));
    const numberList = defineNumberList(keyValueStorage);

    await expect(numberList.update(() => [1])).rejects.toThrow('Disk full');

    expect(numberList.getValue()).toEqual([]);
  });
});
