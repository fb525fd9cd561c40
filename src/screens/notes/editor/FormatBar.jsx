import { Button, IconButton, Row } from '../../../components/common';

const FORMATS = [
  { name: 'bold', icon: 'format-bold', label: 'Bold' },
  { name: 'italic', icon: 'format-italic', label: 'Italic' },
  { name: 'bullets', icon: 'format-list-bulleted', label: 'Bulleted list' },
  { name: 'numbers', icon: 'format-list-numbered', label: 'Numbered list' },
];

export default function FormatBar({ input, formats }) {
  return (
    <Row spread>
      <Row gap="xs">
        {FORMATS.map(({ name, icon, label }) => (
          <IconButton
            key={name}
            icon={icon}
            label={label}
            variant={formats[name] ? 'main' : 'plain'}
            aria-selected={Boolean(formats[name])}
            onPress={() => input.current.toggle(name)}
          />
        ))}
      </Row>
      <Button
        label="Done"
        variant="quiet"
        onPress={() => input.current.blur()}
      />
    </Row>
  );
}
