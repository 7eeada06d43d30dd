import { html } from 'rifqa-core';
import { BRAND_COLORS } from 'rifqa-core/Brand';

function getArabicWording({ role, displayName, associationName }) {
  const instruction = 'افتح تطبيق رفقة واكتب الرمز في خانة «رمز البطاقة».';
  if (role === 'guest') {
    return {
      subject: `رمز الزائر من ${associationName}`,
      instruction,
      notice: 'يعمل الرمز لمدة محدودة، ويعرض الجدول والأخبار ومواقيت الصلاة.',
    };
  }
  return {
    subject: `رمز دخول ${displayName} في ${associationName}`,
    instruction,
    notice: 'هذا الرمز سرّي، فلا تشاركه مع أحد.',
  };
}

function getEnglishWording({ role, displayName, associationName }) {
  const instruction = 'Open the Rifqa app and type the code under "Card code".';
  if (role === 'guest') {
    return {
      subject: `Your guest code for ${associationName}`,
      instruction,
      notice: 'The code works for a limited time, and shows the schedule, news and prayer times.',
    };
  }
  return {
    subject: `Sign-in code of ${displayName} for ${associationName}`,
    instruction,
    notice: 'This code is secret. Do not share it with anyone.',
  };
}

const getWording = (content) =>
  content.language === 'ar' ? getArabicWording(content) : getEnglishWording(content);

/** `content` is `{ language, role, displayName, associationName, code, appUrl }`. */
export function buildCodeMail(content) {
  const { language, code, appUrl } = content;
  const { subject, instruction, notice } = getWording(content);
  const codeStyle = `font: bold 32px monospace; letter-spacing: 4px; color: ${BRAND_COLORS.teal}`;
  const body = html`
    <div
      lang="${language}"
      dir="${language === 'ar' ? 'rtl' : 'ltr'}"
      style="font: 16px/1.6 sans-serif"
    >
      <h1 style="font-size: 20px">${subject}</h1>
      <p><span dir="ltr" style="${codeStyle}">${code}</span></p>
      <p>${instruction}</p>
      <p><a dir="ltr" href="${appUrl}">${appUrl}</a></p>
      <p>${notice}</p>
    </div>
  `;
  return {
    subject,
    text: [subject, code, instruction, appUrl, notice].join('\n\n'),
    html: String(body),
  };
}

export function buildCodeSms(content) {
  return [getWording(content).subject, content.code, content.appUrl].join('\n');
}
