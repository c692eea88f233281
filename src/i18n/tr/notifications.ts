import type { Strings } from '../strings';

export const notifications: Strings['notifications'] = {
  channels: {
    nearby: 'Yakındaki depremler',
    distant: 'Uzaktaki depremler',
    silent: 'Sessiz özetler',
    status: 'Uyarı durumu',
  },
  alertTitle: 'M{{magnitude}} · {{place}}',
  withdrawnTitle: 'Geri çekildi: M{{magnitude}} · {{place}}',
  withdrawnBody: '{{agency}} bu raporu geri çekti',
  shaking: {
    user: 'Konumunuzda tahmini sarsıntı: {{strength}}',
    named: '{{name}} için tahmini sarsıntı: {{strength}}',
    lastPosition: 'Son konumunuzda tahmini sarsıntı: {{strength}}',
  },
  distance: {
    user: 'Sizden {{distance}} {{direction}} yönünde',
    named: '{{name}} konumundan {{distance}} {{direction}} yönünde',
    lastPosition: 'Son konumunuzdan {{distance}} {{direction}} yönünde',
  },
  swarmTitle_one: '{{count, number}} deprem daha',
  swarmTitle_other: '{{count, number}} deprem daha',
  quietHoursTitle_one: 'Sessiz saatlerde {{count, number}} deprem',
  quietHoursTitle_other: 'Sessiz saatlerde {{count, number}} deprem',
  strongest: 'En büyük: {{title}}',
  testTitle: 'Test bildirimi',
  testBody: 'Bildirimler çalışıyor. Bu bir deprem değildir.',
};
