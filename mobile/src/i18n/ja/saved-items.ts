import type { savedItems as english } from '../en/saved-items';

export const savedItems: typeof english = {
  title: 'マイメニュー',
  kinds: { meal: '食事', exercise: '運動' },
  create: 'メニューを作成',
  edit: 'メニューを編集',
  favorite: 'お気に入り',
  favoriteHint: 'クイック追加の先頭に表示します',
  addFavorite: '{{name}}をお気に入りに追加',
  removeFavorite: '{{name}}をお気に入りから外す',
  deleteMessage: '記録済みの内容はそのまま残ります。',
  empty: {
    meal: {
      title: '保存した食事はまだありません',
      message: 'よく食べるものを保存すると、ワンタップで記録できます。',
    },
    exercise: {
      title: '保存した運動はまだありません',
      message: 'いつもの運動を保存すると、ワンタップで記録できます。',
    },
  },
};
