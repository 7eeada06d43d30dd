-- A season or an activity implies its association. Without these statistics the planner multiplies
-- both selectivities, expects one row per season, and scans the season to find a row by id.
CREATE STATISTICS activities_season_statistics (dependencies)
  ON association_id, season_id FROM activities;
CREATE STATISTICS coin_txns_season_statistics (dependencies)
  ON association_id, season_id FROM coin_txns;
CREATE STATISTICS follow_ups_season_statistics (dependencies)
  ON association_id, season_id FROM follow_ups;
CREATE STATISTICS memberships_season_statistics (dependencies)
  ON association_id, season_id FROM memberships;
CREATE STATISTICS orders_season_statistics (dependencies)
  ON association_id, season_id FROM orders;
CREATE STATISTICS posts_season_statistics (dependencies)
  ON association_id, season_id FROM posts;
CREATE STATISTICS store_items_season_statistics (dependencies)
  ON association_id, season_id FROM store_items;
CREATE STATISTICS teams_season_statistics (dependencies)
  ON association_id, season_id FROM teams;
CREATE STATISTICS violations_season_statistics (dependencies)
  ON association_id, season_id FROM violations;
CREATE STATISTICS attendance_activity_statistics (dependencies)
  ON association_id, activity_id FROM attendance;
