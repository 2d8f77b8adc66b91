export const dayActions = {
  day: {
    confirm: ['Marked {{date}} as right', 'Menandai {{date}} sudah benar'],
    unconfirm: [
      'Took back the mark that {{date}} is right',
      'Mencabut tanda benar pada {{date}}',
    ],
  },
} as const;
