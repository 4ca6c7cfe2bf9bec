.shop {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  max-width: 560px;
  margin: 0 auto;
  padding: 20px;
  font-variant-numeric: tabular-nums;
}
main,
main > form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
footer {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  color: var(--quiet);
  font-size: 14px;
}
h2,
p {
  margin: 0;
}
h2 {
  font-size: 20px;
  line-height: 1.3;
}
.card {
  padding: 20px;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.poster {
  display: flex;
  flex-direction: column;
  min-height: 232px;
  padding: 20px;
  border-radius: 20px;
  background:
    linear-gradient(transparent 10%, rgb(0 0 0 / 72%)),
    url('lights.svg') top right / cover,
    linear-gradient(215deg, var(--from), var(--to)) var(--to);
  box-shadow: 0 12px 32px rgb(142 0 0 / 18%);
  color: white;
}
.backdrop-0 {
  --from: #ffab40;
  --to: #d50000;
}
.backdrop-1 {
  --from: #ff6d00;
  --to: #8e0000;
}
.backdrop-2 {
  --from: #ffab40;
  --to: #8e0000;
}
.backdrop-3 {
  --from: #ff8a3c;
  --to: #d50000;
}
.poster h1 {
  margin-top: auto;
  padding-top: 48px;
  font-size: 28px;
  line-height: 1.15;
}
.venue {
  align-self: start;
  padding: 4px 12px;
  border-radius: 16px;
  background: white;
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
}
.when {
  display: flex;
  gap: 8px;
  font-weight: 500;
}
.when .icon {
  width: 20px;
}
.description {
  margin-top: 20px;
  color: #333333;
  white-space: pre-line;
}

.type,
.holder {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px 20px;
}
.type,
.pass {
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: white;
}
.type:has(option:checked:not(:first-child)) {
  border-color: var(--accent);
  background: var(--tint);
  box-shadow: 0 0 0 1px var(--accent);
}
.name {
  margin: 0;
  font-size: 18px;
  font-weight: 700;
  line-height: 1.3;
}
.price {
  color: var(--accent-text);
  font-weight: 600;
}
.off,
.off .price {
  border-color: var(--line);
  color: var(--quiet);
}
.chip {
  flex: none;
  padding: 4px 8px;
  border-radius: 8px;
  background: #e8f5e9;
  color: #2e7d32;
  font-size: 12px;
  font-weight: 600;
}
.off .chip {
  background: var(--fill);
  color: var(--quiet);
}
.quantity {
  position: relative;
  flex: none;
}
.quantity select {
  width: 84px;
  height: 48px;
  padding-left: 20px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: white;
  color: inherit;
  font: inherit;
  font-size: 18px;
  font-weight: 700;
  cursor: pointer;
  appearance: none;
}
.quantity .icon {
  position: absolute;
  top: 12px;
  right: 8px;
  color: var(--accent-text);
  pointer-events: none;
}
.details {
  margin-top: 12px;
}
input[aria-invalid='true'] {
  border-color: var(--red);
}
.centred {
  margin-top: 12px;
  text-align: center;
}
.second {
  margin-top: 12px;
  border: 1px solid var(--outline);
  background: white;
}

.headline {
  display: flex;
  gap: 16px;
}
.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent-text);
}
.badge-check {
  background: #e8f5e9;
  color: #2e7d32;
}
.note {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tint);
}
.badge-cross,
.note.error {
  background: #ffebee;
  color: var(--red);
}
.card .note {
  margin-top: 20px;
}
.note a {
  color: var(--accent-text);
  font-weight: 600;
}
.hold {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  padding-bottom: 16px;
}
progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--tint-line);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
.summary {
  margin: 12px 0 0;
}
.summary div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 4px 0;
}
.summary dd {
  margin: 0;
  white-space: nowrap;
}
.summary .total {
  margin-top: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
  font-size: 18px;
  font-weight: 700;
}

.pass {
  break-inside: avoid;
}
.scan {
  position: relative;
  display: grid;
  justify-items: center;
  padding: 4px 0 24px;
  border-top: 2px dashed var(--outline);
}
/* The notches of a torn-off ticket. */
.scan::before,
.scan::after {
  position: absolute;
  top: -13px;
  left: -1px;
  width: 12px;
  height: 22px;
  border: 1px solid var(--outline);
  border-left: 0;
  border-radius: 0 12px 12px 0;
  background: var(--panel);
  content: '';
}
.scan::after {
  right: -1px;
  left: auto;
  transform: scaleX(-1);
}
.scan code {
  font:
    600 18px Menlo,
    Consolas,
    monospace;
}

/* On a phone, the first code should show without scrolling. */
@media (max-width: 879px) {
  .shop:has(.pass) .poster {
    min-height: 0;
  }
  .shop:has(.pass) h1 {
    padding-top: 20px;
    font-size: 24px;
  }
}

@media screen and (min-width: 880px) {
  .shop {
    grid-template-columns: minmax(0, 1fr) 460px;
    align-items: start;
    gap: 40px;
    max-width: 1080px;
    padding: 48px 32px;
  }
  .poster {
    min-height: 480px;
    padding: 32px;
  }
  .poster h1 {
    font-size: 44px;
  }
}
