const MEGABYTE = 1024 * 1024;
/** Search state that a thread keeps between requests. More is allocated when needed. */
const RESERVED_LABELS = 20_000;

const COSTING_LIMITS = {
  max_distance: 250_000,
  max_locations: 2,
  max_matrix_distance: 400_000,
  max_matrix_location_pairs: 2500,
};

/** Serves both the tile builder and the engine. Valhalla demands many keys here for features that go unused. */
export const engineConfig = (tileDir: string) => ({
  // Silent, since its lines can hold a home's coordinates.
  logging: { type: "" },
  mjolnir: {
    tile_dir: tileDir,
    // For each of libuv's threads.
    max_cache_size: 64 * MEGABYTE,
    use_lru_mem_cache: true,
    // With no country outlines, this is what makes traffic keep to the right.
    data_processing: { use_admin_db: false },
  },
  loki: {
    actions: ["route", "locate", "sources_to_targets", "isochrone", "status", "tile"],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    // One search from the home to all jobs. The default for cars searches from every job as well.
    source_to_target_algorithm: "timedistancematrix",
    clear_reserved_memory: true,
    max_reserved_labels_count_astar: RESERVED_LABELS,
    max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
    max_reserved_labels_count_dijkstras: RESERVED_LABELS,
    max_reserved_labels_count_bidir_dijkstras: RESERVED_LABELS,
  },
  meili: {
    mode: "auto",
    customizable: [],
    default: { breakage_distance: 2000 },
    grid: { size: 500, cache_size: 1 },
  },
  service_limits: {
    auto: COSTING_LIMITS,
    bicycle: COSTING_LIMITS,
    pedestrian: { ...COSTING_LIMITS, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 10_000 },
    isochrone: {
      max_contours: 1,
      max_time_contour: 120,
      max_distance: 25_000,
      max_locations: 1,
      max_distance_contour: 200,
    },
    skadi: { max_shape: 1, min_resample: 10 },
    trace: {
      max_distance: 1,
      max_gps_accuracy: 1,
      max_search_radius: 1,
      max_shape: 1,
      max_alternates: 1,
      max_alternates_shape: 1,
    },
    status: { allow_verbose: false },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 500_000,
    max_alternates: 0,
  },
});
