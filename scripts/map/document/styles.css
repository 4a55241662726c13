@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--land);
  font-family: Inter, sans-serif;
  text-size-adjust: none;
  user-select: none;
}

.tile {
  display: grid;
}

.stored-tile {
  background-size: 100% 100%;
}

.label {
  color: var(--text);
}

.label.hamlet {
  color: var(--textSecondary);
}

.label.outsideCity,
.label.outsideTown {
  color: var(--textMuted);
}

.label.river {
  color: var(--water);
  font-style: italic;
}

.label.peak {
  color: var(--peak);
}

.name {
  position: absolute;
  white-space: pre;
  text-align: center;
  text-shadow:
    1px 1px 1px var(--land),
    -1px 1px 1px var(--land),
    1px -1px 1px var(--land),
    -1px -1px 1px var(--land),
    1.5px 0 1px var(--land),
    -1.5px 0 1px var(--land),
    0 1.5px 1px var(--land),
    0 -1.5px 1px var(--land);
}

.symbol {
  position: absolute;
  box-sizing: border-box;
  width: 1em;
  height: 1em;
  margin: -0.5em;
  border: 0.26em solid;
  border-radius: 50%;
  background: var(--land);
}

.peak .symbol {
  border-radius: 0;
  background: currentColor;
  clip-path: polygon(50% 5%, 100% 90%, 0 90%);
}

.pin svg {
  overflow: visible;
  filter: drop-shadow(0 2px 3px rgb(0 0 0 / 40%));
}

.pin path {
  fill: var(--pin);
  stroke: var(--land);
  stroke-width: 2;
  stroke-linejoin: round;
}

.pin circle {
  fill: var(--pinCenter);
}

#map .leaflet-control-scale {
  margin: 16px;
}

#map .leaflet-control-scale-line {
  border-color: var(--textMuted);
  background: var(--land);
  color: var(--textSecondary);
  text-shadow: none;
}
