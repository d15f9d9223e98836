export interface AiServices {}
