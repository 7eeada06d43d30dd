export const seasonsFeature = {
  screens: [
    {
      name: 'Seasons',
      path: 'seasons',
      titleKey: 'seasons.title',
      icon: 'sunny',
      permission: 'manageSeasons',
      needsCurrentSeason: true,
      getComponent: () => require('./screens/SeasonsScreen').SeasonsScreen,
    },
    {
      name: 'Season',
      path: 'season/:seasonId',
      titleKey: 'seasons.season',
      permission: 'manageSeasons',
      getComponent: () => require('./screens/SeasonScreen').SeasonScreen,
    },
    {
      name: 'SeasonForm',
      path: 'seasons/edit/:seasonId?',
      titleKey: 'seasons.season',
      permission: 'manageSeasons',
      getComponent: () => require('./screens/SeasonFormScreen').SeasonFormScreen,
    },
  ],
};
