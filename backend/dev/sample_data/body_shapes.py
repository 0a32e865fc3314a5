"""Side views on a 1200 x 750 canvas, facing right. A corner is (x, y, radius)."""

from dataclasses import dataclass

Corner = tuple[float, float, float]
Point = tuple[float, float]


@dataclass(frozen=True)
class BodyShape:
    outline: list[Corner]
    glass: list[Corner]
    pillar_xs: list[float]
    door_edge_xs: list[float]
    wheel_xs: list[float]
    wheel_radius: float
    head_lamp: Point
    tail_lamp: Point
    cargo_box: list[Corner] | None = None


# fmt: off
BODY_SHAPES = {
    "sedan": BodyShape(
        outline=[(105, 545, 45), (108, 402, 30), (255, 388, 40), (400, 284, 90), (680, 280, 90),
                 (835, 385, 30), (1085, 420, 70), (1105, 548, 35)],
        glass=[(300, 392, 8), (412, 304, 70), (672, 300, 70), (800, 392, 8)],
        pillar_xs=[385, 560], door_edge_xs=[385, 560, 800], wheel_xs=[305, 895], wheel_radius=72,
        head_lamp=(1055, 445), tail_lamp=(130, 432),
    ),
    "hatchback": BodyShape(
        outline=[(190, 545, 40), (186, 405, 40), (268, 262, 50), (660, 256, 120), (840, 378, 30),
                 (1005, 418, 70), (1022, 548, 35)],
        glass=[(262, 372, 14), (312, 284, 24), (650, 280, 90), (805, 390, 8)],
        pillar_xs=[390, 570], door_edge_xs=[390, 570, 790], wheel_xs=[325, 860], wheel_radius=68,
        head_lamp=(975, 440), tail_lamp=(205, 420),
    ),
    "suv": BodyShape(
        outline=[(125, 520, 40), (118, 360, 30), (180, 222, 45), (690, 218, 70), (820, 340, 24),
                 (1075, 368, 55), (1092, 522, 40)],
        glass=[(180, 342, 12), (218, 246, 20), (678, 243, 50), (785, 348, 8)],
        pillar_xs=[365, 560], door_edge_xs=[365, 560, 785], wheel_xs=[315, 895], wheel_radius=86,
        head_lamp=(1045, 398), tail_lamp=(138, 385),
    ),
    "van": BodyShape(
        outline=[(125, 545, 30), (120, 370, 30), (150, 196, 45), (770, 194, 90), (935, 350, 24),
                 (1070, 392, 55), (1085, 548, 30)],
        glass=[(165, 345, 12), (184, 224, 18), (758, 222, 65), (900, 362, 8)],
        pillar_xs=[385, 630, 810], door_edge_xs=[385, 630, 850], wheel_xs=[300, 905],
        wheel_radius=70, head_lamp=(1040, 418), tail_lamp=(135, 395),
    ),
    "pickup": BodyShape(
        outline=[(85, 510, 30), (80, 350, 14), (368, 350, 6), (392, 228, 35), (730, 226, 60),
                 (850, 342, 22), (1105, 368, 50), (1120, 520, 40)],
        glass=[(412, 346, 10), (428, 252, 20), (718, 250, 42), (815, 350, 8)],
        pillar_xs=[595], door_edge_xs=[400, 595, 815], wheel_xs=[270, 935], wheel_radius=84,
        head_lamp=(1075, 398), tail_lamp=(88, 390),
    ),
    "truck": BodyShape(
        outline=[(110, 520, 10), (110, 470, 4), (795, 470, 4), (795, 225, 24), (1030, 225, 45),
                 (1088, 385, 30), (1090, 545, 20), (795, 545, 6), (795, 520, 4)],
        glass=[(850, 362, 12), (850, 255, 14), (1015, 255, 30), (1058, 385, 14)],
        pillar_xs=[], door_edge_xs=[838, 1060], wheel_xs=[295, 925], wheel_radius=74,
        head_lamp=(1075, 470), tail_lamp=(100, 494),
        cargo_box=[(100, 462, 8), (100, 150, 14), (778, 150, 14), (778, 462, 8)],
    ),
}
# fmt: on
