import { withTitle } from './withTitle';

test.each([
  ['(전)한빛전자 곽은서 대리', '곽은서', '곽은서 대리'],
  ['경영22 박서준 선배', '박서준', '박서준 선배'],
  ['한빛전자김민지책임연구원님', '김민지', '김민지책임연구원님'],
  ['풍물패 38대 회장 고태윤', '고태윤', '회장 고태윤'],
  ['밴드 태형이 형', '태형', '태형이 형'],
  ['한빛 곽은서(대리)', '곽은서', '곽은서(대리)'],
  ['[Lab] Prof. Helen Marsh', 'Helen Marsh', 'Prof. Helen Marsh'],
  ['Dr. Ida Stone (Work)', 'Ida Stone', 'Dr. Ida Stone'],
  ['営業部 田中さん', '田中', '田中さん'],
  ['컴공 23 김민지', '김민지', null],
  ['박지수 엄마', '박지수', null],
  ['곽은서(대리 진급)', '곽은서', null],
  ['팀장 한빛전자 곽은서', '곽은서', null],
  ['곽은서 대리', '김민지', null],
])('%s keeps %s as %s', (stored, name, titled) => {
  expect(withTitle(stored, name)).toBe(titled);
});
