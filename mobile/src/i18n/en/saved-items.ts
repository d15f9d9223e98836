export const savedItems = {
  title: 'Saved items',
  kinds: { meal: 'Meals', exercise: 'Exercises' },
  create: 'New item',
  edit: 'Edit item',
  favorite: 'Favorite',
  favoriteHint: 'Listed first in Quick add',
  addFavorite: 'Add {{name}} to favorites',
  removeFavorite: 'Remove {{name}} from favorites',
  deleteMessage: 'Entries you already logged stay as they are.',
  empty: {
    meal: { title: 'No saved meals yet', message: 'Save what you eat often and log it with one tap.' },
    exercise: {
      title: 'No saved exercises yet',
      message: 'Save your regular workouts and log them with one tap.',
    },
  },
};
