import { once } from 'es-toolkit';

import type { LocalNotification } from '@/services/alerts/alertAdapters';
import { BRAND_COLORS } from '@/theme/colors';
import { FONTS } from '@/theme/typography';

const DISPLAY_DURATION_MS = 10_000;

const CONTAINER_STYLE: Partial<CSSStyleDeclaration> = {
  position: 'fixed',
  top: '8px',
  left: '50%',
  transform: 'translateX(-50%)',
  display: 'grid',
  gap: '8px',
  width: 'min(100% - 16px, 424px)',
};

const BANNER_STYLE: Partial<CSSStyleDeclaration> = {
  display: 'grid',
  gap: '4px',
  padding: '14px 16px',
  borderRadius: '18px',
  background: BRAND_COLORS.mountain,
  color: BRAND_COLORS.text,
  boxShadow: '0 8px 24px rgba(0, 0, 0, 0.35)',
  font: `15px/21px ${FONTS.regular}`,
  cursor: 'pointer',
};

const getContainer = once(() => {
  const container = document.body.appendChild(document.createElement('div'));
  Object.assign(container.style, CONTAINER_STYLE);
  return container;
});

/** Draws a notification over the page, as a phone does over the open app. */
export function showNotificationBanner(
  { title, body }: LocalNotification,
  onTap: () => void
): void {
  const titleElement = document.createElement('span');
  titleElement.textContent = title;
  titleElement.style.fontFamily = FONTS.bold;

  const banner = document.createElement('div');
  banner.role = 'status';
  banner.ariaLabel = title;
  Object.assign(banner.style, BANNER_STYLE);
  banner.append(titleElement, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });

  getContainer().append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
