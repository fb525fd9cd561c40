.stage {
  position: relative;
  color: var(--white);
}

.self {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  aspect-ratio: 5 / 4;
  border-radius: 16px;
  background: var(--tile);
}

video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.self video {
  object-fit: cover;
  transform: scaleX(-1);
}

.controls {
  position: absolute;
  bottom: 12px;
  left: 50%;
  display: flex;
  gap: 12px;
  padding: 8px;
  border-radius: 40px;
  background: var(--tile);
  transform: translateX(-50%);
}

.round {
  display: grid;
  place-items: center;
  width: 50px;
  height: 50px;
  border-radius: 50%;
  background: var(--control);
}

.round:focus-visible {
  outline-color: var(--white);
}

.round.danger {
  background: var(--danger);
}

.round[aria-checked='false'] {
  background: var(--white);
  color: var(--heading);
}

.round[aria-checked='true'] .slash {
  display: none;
}

.round svg {
  width: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.round .solid {
  fill: currentcolor;
}

.plate {
  position: absolute;
  top: max(16px, env(safe-area-inset-top));
  left: 16px;
  display: grid;
  max-width: calc(100% - 166px);
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--tile);
  font-size: 0.8125rem;
  text-align: left;
}

.plate [role='timer'] {
  font-size: 1rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}

/* Once admitted, the stage leaves the card and fills the window. */

.admitted,
.admitted .card {
  border: 0;
  background: var(--stage);
}

.admitted .brand {
  display: none;
}

.admitted .words,
.admitted h1 {
  color: var(--white);
}

.admitted .stage {
  position: fixed;
  inset: 0;
}

.remote {
  background: var(--stage);
}

/* Hidden this way, the element goes on playing the practitioner's voice. */
.remote.sound-only {
  visibility: hidden;
}

.admitted .self {
  position: absolute;
  top: max(16px, env(safe-area-inset-top));
  right: 16px;
  width: 118px;
  height: 162px;
  padding: 8px;
  border: 1px solid var(--control);
  font-size: 0.8125rem;
}

.admitted .controls {
  bottom: max(24px, env(safe-area-inset-bottom));
  gap: 20px;
  padding: 12px 20px;
}
