import { MAX_LINES } from '@chicory/domain/schemas/billing';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, OptionSheet, Text } from '../../../components/common';
import useMoney from '../useMoney';
import LineFields from './LineFields';
import { lineFor } from './values';

const FREE_TEXT = {
  value: null,
  label: 'Something else',
  hint: 'A product, a report or a fee',
  icon: 'pencil-outline',
};

export default function LineList({ services, taxRates }) {
  const money = useMoney();
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const [isChoosing, setChoosing] = useState(false);

  const offered = services
    .filter(service => service.active)
    .map(({ id, name, price }) => ({
      value: id,
      label: name,
      hint: money(price),
      icon: 'hand-heart-outline',
    }));

  function addLine(serviceId) {
    const service = services.find(({ id }) => id === serviceId);
    append(lineFor(service), { shouldFocus: !service });
  }

  const addButton = (
    <Button
      variant="outlined"
      icon="plus"
      label="Add a line"
      disabled={fields.length >= MAX_LINES}
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <>
      {fields.map((field, index) => (
        <LineFields
          key={field.id}
          index={index}
          taxRates={taxRates}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length > 0 ? (
        addButton
      ) : (
        <Card>
          <Text variant="cardTitle">What is this invoice for?</Text>
          {addButton}
        </Card>
      )}
      <OptionSheet
        visible={isChoosing}
        title="Add a line"
        options={[...offered, FREE_TEXT]}
        onPick={addLine}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
