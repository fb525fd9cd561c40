import { useState } from 'react';
import { createRoot } from 'react-dom/client';

const areas = require.context('./controls', false, /\.js$/);

function Control({ control, onOutcome }) {
  const { label, href, options, choose, press } = control;

  async function run(action) {
    try {
      const outcome = await action();
      onOutcome(typeof outcome === 'string' ? outcome : '');
    } catch (error) {
      onOutcome(error.message);
    }
  }

  if (href) {
    return (
      <a href={href} target="_blank" rel="noreferrer">
        {label}
      </a>
    );
  }
  if (options) {
    return (
      <label>
        {label}
        <select onChange={({ target }) => run(() => choose(target.value))}>
          {options.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
    );
  }
  return <button onClick={() => run(press)}>{label}</button>;
}

function Area({ title, notes = [], controls }) {
  const [outcome, setOutcome] = useState('');
  return (
    <section>
      <h2>{title}</h2>
      {notes.map(note => (
        <p key={note}>{note}</p>
      ))}
      {controls.map(control => (
        <Control key={control.label} control={control} onOutcome={setOutcome} />
      ))}
      <output>{outcome}</output>
    </section>
  );
}

/** Draws each file of controls/ beside the phone, when the page around it has room for them. */
export default function showControls(standIns) {
  const panel = window.parent.document.getElementById('controls');
  if (panel) {
    createRoot(panel).render(
      areas
        .keys()
        .map(file => <Area key={file} {...areas(file).default(standIns)} />),
    );
  }
}
