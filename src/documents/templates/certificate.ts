import { getSealSvg } from '@/artwork/seal';
import { GOLD, type Palette } from '@/artwork/shapes';
import { calculateAge } from '@/domain/age';
import type { Certificate } from '@/domain/keepsake';
import { TOOTH_COUNT } from '@/domain/toothPositions';
import type { Localization } from '@/i18n/localization';

import { CERTIFICATE_DESIGNS } from './certificateDesigns';
import { renderFittedText } from './fittedText';
import { css, type Html, html } from './html';
import { getPageBox, renderArtwork, renderBackground, type TemplateOutput } from './page';
import type { TextBox } from './textFitting';

const BOXES = {
  title: { typeface: 'display', maxFontSize: 58, lineHeight: 1.2, width: 510, height: 70 },
  name: { typeface: 'handwriting', maxFontSize: 100, lineHeight: 1.1, width: 520, height: 110 },
  citation: { typeface: 'sans', maxFontSize: 19, lineHeight: 1.45, width: 540, height: 70 },
  fact: { typeface: 'display', maxFontSize: 16, lineHeight: 1.25, width: 168, height: 44 },
  signature: { typeface: 'handwriting', maxFontSize: 44, lineHeight: 1.2, width: 320, height: 54 },
} satisfies Record<string, TextBox>;

function renderStyles({ base, ink }: Palette): Html {
  return css`
    .page {
      justify-content: space-between;
      padding: 100px 96px 94px;
      text-align: center;
      text-wrap: balance;
    }
    header,
    main {
      display: flex;
      flex: none;
      flex-direction: column;
      align-items: center;
    }
    header .label {
      font-size: 16px;
    }
    .emblem {
      width: 280px;
      height: 280px;
      margin-bottom: 14px;
    }
    .presentation {
      font-size: 18px;
    }
    .name {
      margin-bottom: 14px;
      border-bottom: 1.5px solid ${GOLD.dark};
      color: ${ink};
    }
    .facts {
      display: flex;
    }
    .fact {
      width: 192px;
      min-height: 56px;
      padding: 0 12px;
    }
    .fact + .fact {
      border-left: 1px solid ${base};
    }
    .fact .label {
      margin-bottom: 4px;
      font-size: 11px;
    }
    .blank {
      height: 32px;
      border-bottom: 1px dotted ${ink};
    }
    footer {
      display: flex;
      align-items: center;
    }
    .seal {
      width: 92px;
      height: 115px;
      margin-right: 36px;
    }
    .office {
      width: ${BOXES.signature.width}px;
      padding: 6px 0 16px;
      border-top: 1px solid ${base};
      font-size: 13px;
    }
  `;
}

/** A null value prints as a line to fill in by hand. */
function listFacts(certificate: Certificate, { t, formatter }: Localization) {
  const { tooth, ordinal } = certificate.record;
  const date = formatter.formatLostDate(tooth);
  const age = formatter.formatLongAge(calculateAge(certificate.child.birthDate, tooth.lostDate));
  if (certificate.templateId !== 'allTwenty') {
    return [
      { label: t('keepsakes.certificate.facts.tooth'), value: t(`teeth.names.${tooth.position}`) },
      { label: t('keepsakes.certificate.facts.date'), value: date },
      { label: t('keepsakes.certificate.facts.age'), value: age },
    ];
  }
  const firstDate = formatter.formatLostDate(certificate.firstRecord.tooth);
  const isLastTooth = ordinal === TOOTH_COUNT;
  return [
    { label: t('keepsakes.certificate.facts.firstTooth'), value: firstDate },
    { label: t('keepsakes.certificate.facts.lastTooth'), value: isLastTooth ? date : null },
    { label: t('keepsakes.certificate.facts.age'), value: isLastTooth ? age : null },
  ];
}

function renderFact({ label, value }: { label: string; value: string | null }): Html {
  return html`<div class="fact">
    <p class="label">${label}</p>
    ${value === null ? html`<p class="blank"></p>` : renderFittedText('value', value, BOXES.fact)}
  </div>`;
}

export function renderCertificate(
  certificate: Certificate,
  localization: Localization,
): TemplateOutput {
  const { templateId, toothCharacter, child } = certificate;
  const { t } = localization;
  const { palette, drawBackground, getEmblemSvg, styles } = CERTIFICATE_DESIGNS[templateId];
  const pageBox = getPageBox(certificate.paperSize);
  const title = t(`keepsakes.certificate.templates.${templateId}.title`);
  const citation = t(`keepsakes.certificate.templates.${templateId}.citation`);
  const signature = t(`keepsakes.signature.${toothCharacter}`);

  const page = html`<section class="page">
    ${renderBackground(pageBox, drawBackground(pageBox, palette))}
    <header>
      ${renderArtwork('emblem', getEmblemSvg(toothCharacter, palette))}
      <p class="label">${t(`keepsakes.certificate.templates.${templateId}.overline`)}</p>
      <div class="banner">${renderFittedText('title', title, BOXES.title)}</div>
    </header>
    <main>
      <p class="presentation secondary">${t('keepsakes.certificate.presentation')}</p>
      ${renderFittedText('name', child.name, BOXES.name)}
      ${renderFittedText('citation', citation, BOXES.citation)}
    </main>
    <div class="facts">${listFacts(certificate, localization).map(renderFact)}</div>
    <footer>
      ${renderArtwork('seal', getSealSvg(palette))}
      <div>
        ${renderFittedText('signature', signature, BOXES.signature)}
        <p class="office secondary">${t(`keepsakes.certificate.office.${toothCharacter}`)}</p>
      </div>
    </footer>
  </section>`;
  return { styles: html`${renderStyles(palette)}${styles}`, pages: [page] };
}
