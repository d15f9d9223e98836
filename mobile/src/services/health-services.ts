export interface HealthServices {}
