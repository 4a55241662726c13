/** The name column and the day columns share these heights, which keeps their rows aligned. */
export const GRID_HEADER_HEIGHT = 42;
export const GRID_CELL_HEIGHT = 30;
export const GRID_GAP = 3;

/** The space above a row of cells when the hazard's name is stacked on it. */
export const STACKED_NAME_HEIGHT = 26;
