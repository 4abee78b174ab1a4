import { t } from './i18n';

it.each(['{{reason}}', '$t(appName)', '<b>&amp;</b>', '$& $1', '{{- name}}'])('keeps the name %s as text', (name) => {
  expect(t('failure.ofSwitch', { name, reason: 'No answer' })).toBe(`${name}: No answer`);
});
