import { html } from 'rifqa-core';
import { BRAND_COLORS } from 'rifqa-core/Brand';
import { enqueueJob } from '../../config/jobQueue.js';
import { createPasswordLink } from './passwordLinks.js';

export const PASSWORD_MAIL_JOB = 'sendPasswordMail';

const MAIL_TEXTS = {
  invitation: (associationName) => [
    {
      language: 'ar',
      title: 'دعوة إلى رفقة',
      body: `دُعيت للمشاركة في إدارة «${associationName}» على تطبيق رفقة. اختر كلمة مرورك لتبدأ.`,
      action: 'اختيار كلمة المرور',
      note: 'يعمل الرابط مرة واحدة خلال 7 أيام. إن لم تكن تتوقع هذه الدعوة فتجاهلها.',
    },
    {
      language: 'en',
      title: 'Your invitation to Rifqa',
      body: `You are invited to be an admin of ${associationName} on Rifqa. Choose your password to begin.`,
      action: 'Choose a password',
      note: 'The link works once, within 7 days. If you did not expect this invitation, ignore it.',
    },
  ],
  reset: (associationName) => [
    {
      language: 'ar',
      title: 'إعادة تعيين كلمة المرور',
      body: `وصلنا طلب لإعادة تعيين كلمة مرورك في «${associationName}» على تطبيق رفقة.`,
      action: 'اختيار كلمة مرور جديدة',
      note: 'يعمل الرابط مرة واحدة خلال ساعة. إن لم تطلب ذلك فتجاهل الرسالة، ولن تتغير كلمة مرورك.',
    },
    {
      language: 'en',
      title: 'Reset your Rifqa password',
      body: `We received a request to reset your password for ${associationName} on Rifqa.`,
      action: 'Choose a new password',
      note: 'The link works once, within an hour. If you did not ask for it, ignore this mail and your password stays the same.',
    },
  ],
};

const BUTTON_STYLE = `display:inline-block;padding:12px 24px;border-radius:14px;font-weight:bold;text-decoration:none;background:${BRAND_COLORS.teal};color:${BRAND_COLORS.white}`;

function renderSection({ language, title, body, action, note }, url) {
  return html`<div
    lang="${language}"
    dir="${language === 'ar' ? 'rtl' : 'ltr'}"
    style="max-width:520px;margin:0 auto;padding:16px;font-family:Tahoma,Arial,sans-serif;line-height:1.7"
  >
    <h2 style="color:${BRAND_COLORS.teal}">${title}</h2>
    <p>${body}</p>
    <p><a href="${url}" style="${BUTTON_STYLE}">${action}</a></p>
    <p><small>${note}</small></p>
  </div>`;
}

/** Returns the Arabic and English mail for `purpose`, with a link that is valid from `context.now`. */
export function buildPasswordMail(context, admin, purpose) {
  const url = createPasswordLink(context, admin, purpose);
  const sections = MAIL_TEXTS[purpose](admin.associationName);
  return {
    to: admin.email,
    subject: sections.map(({ title }) => title).join(' | '),
    text: sections.map(({ body, note }) => `${body}\n\n${url}\n\n${note}`).join('\n\n\n'),
    html: sections.map((section) => renderSection(section, url)).join(''),
  };
}

/** The job creates the link when it runs, so no token is stored in the queue. */
export function enqueuePasswordMail(executor, { associationId, personId, purpose }) {
  return enqueueJob(executor, PASSWORD_MAIL_JOB, { associationId, personId, purpose });
}
