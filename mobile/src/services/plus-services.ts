export interface PlusServices {}
