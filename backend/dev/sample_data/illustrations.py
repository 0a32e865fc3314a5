"""Draws the sample vehicles at twice the size, since Pillow has no anti-aliasing."""

import math

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageOps

from dev.sample_data.body_shapes import BODY_SHAPES, BodyShape, Corner, Point

SCALE = 2
SIZE = (1200 * SCALE, 750 * SCALE)
ROAD_Y = 600
TYRE_COLOR = "#22262b"
# Upper sky, lower sky, far hills, near hills.
SCENERIES = [
    ("#bfdcf2", "#f4f9fc", "#cfe2d6", "#b5d2bb"),
    ("#f9d9b8", "#fdf6ec", "#e9d8bb", "#d9c79f"),
    ("#d5dcf0", "#f8f6fb", "#d3dbe4", "#bccbd2"),
]

Color = str | tuple[int, ...]


class Layer:
    """An image with drawing methods in canvas coordinates. Colours may be translucent."""

    def __init__(self, image: Image.Image) -> None:
        self.image = image
        self.context = ImageDraw.Draw(image, "RGBA" if image.mode == "RGB" else None)

    def draw_polygon(self, corners: list[Corner], color: Color) -> None:
        self.context.polygon([(x * SCALE, y * SCALE) for x, y in _round_corners(corners)], color)

    def draw_ellipse(self, center: Point, radius_x: float, radius_y: float, color: Color) -> None:
        x, y = center
        box = (x - radius_x, y - radius_y, x + radius_x, y + radius_y)
        self.context.ellipse([value * SCALE for value in box], color)

    def draw_line(self, start: Point, end: Point, width: int, color: Color) -> None:
        self.context.line([value * SCALE for value in (*start, *end)], color, width * SCALE)

    def draw_pill(self, center: Point, width: float, height: float, color: Color) -> None:
        x, y = center
        box = (x - width / 2, y - height / 2, x + width / 2, y + height / 2)
        self.context.rounded_rectangle([value * SCALE for value in box], height * 0.8, color)


def draw_vehicle(body_type: str, paint: str, scenery_index: int) -> Image.Image:
    shape = BODY_SHAPES[body_type]
    scene = _draw_scenery(scenery_index)
    if shape.cargo_box:
        scene.draw_polygon(shape.cargo_box, "#fbfbf8")
        for rib_x in range(160, 760, 62):
            scene.draw_line((rib_x, 168), (rib_x, 400), 3, "#e0e2e0")
        scene.draw_line((100, 428), (778, 428), 26, paint)
    body_mask = _build_mask(shape.outline)
    scene.image.paste(_draw_panels(shape, paint), mask=body_mask)
    glass_mask = ImageChops.multiply(body_mask, _build_mask(shape.glass))
    scene.image.paste(_draw_glass(shape), mask=glass_mask)
    mirror_x, mirror_y, _ = shape.glass[-1]
    scene.draw_pill((mirror_x - 38, mirror_y - 10), 44, 26, _shade_color(paint, 0.7))
    for x in shape.wheel_xs:
        _draw_wheel(scene, (x, ROAD_Y - shape.wheel_radius), shape.wheel_radius)
    return scene.image.reduce(SCALE)


def _draw_scenery(index: int) -> Layer:
    upper_sky, lower_sky, far_hills, near_hills = SCENERIES[index % len(SCENERIES)]
    scene = _build_gradient(upper_sky, lower_sky)
    scene.draw_ellipse((1010 - index % 5 * 190, 115), 52, 52, "#ffffffb0")
    scene.draw_ellipse((180, 560), 520, 270, far_hills)
    scene.draw_ellipse((1050, 570), 560, 250, far_hills)
    scene.draw_ellipse((620, 620), 900, 215, near_hills)
    scene.draw_line((0, 640), (1200, 640), 222, "#d8dadd")
    for x in range(90, 1200, 255):
        scene.draw_pill((x, 692), 130, 9, "#ffffffd0")
    scene.draw_ellipse((600, ROAD_Y), 520, 20, "#00000022")
    scene.draw_ellipse((600, ROAD_Y), 440, 11, "#00000038")
    return scene


def _draw_panels(shape: BodyShape, paint: str) -> Image.Image:
    panels = _build_gradient(_shade_color(paint, 1.3), _shade_color(paint, 0.72))
    belt_y, sill_y = shape.glass[-1][1], shape.outline[0][1]
    panels.draw_line((0, belt_y + 22), (1200, belt_y + 34), 7, "#ffffff38")
    panels.draw_line((0, sill_y - 48), (1200, sill_y - 40), 26, "#00000014")
    for x in shape.door_edge_xs:
        panels.draw_line((x, belt_y - 20), (x, sill_y), 3, "#00000045")
    for x in shape.door_edge_xs[:-1]:
        panels.draw_pill((x + 42, belt_y + 48), 44, 10, "#00000070")
    panels.draw_line((0, sill_y + 12), (1200, sill_y + 12), 56, "#30353b")
    panels.draw_pill(shape.head_lamp, 96, 32, "#30353b")
    panels.draw_pill(shape.head_lamp, 88, 24, "#fff6d6")
    panels.draw_pill(shape.tail_lamp, 78, 32, "#30353b")
    panels.draw_pill(shape.tail_lamp, 72, 26, "#e23b32")
    arch_radius = shape.wheel_radius + 15
    for x in shape.wheel_xs:
        panels.draw_ellipse((x, ROAD_Y - shape.wheel_radius), arch_radius, arch_radius, "#111316")
    return panels.image


def _draw_glass(shape: BodyShape) -> Image.Image:
    glass = _build_gradient("#7fa3bd", "#00000c")
    for x in (330.0, 640.0, 930.0):
        glass.draw_line((x + 110, 170), (x - 50, 420), 46, "#ffffff1e")
    for x in shape.pillar_xs:
        glass.draw_line((x, 150), (x, 420), 16, "#14181d")
    return glass.image


def _draw_wheel(scene: Layer, center: Point, radius: float) -> None:
    for ratio, color in [(1, TYRE_COLOR), (0.68, "#d9dde2"), (0.6, "#3a4047")]:
        scene.draw_ellipse(center, radius * ratio, radius * ratio, color)
    for index in range(10):
        angle = math.tau * (index // 2) / 5 + index % 2 * 0.36
        tip = (
            center[0] + math.cos(angle) * radius * 0.64,
            center[1] + math.sin(angle) * radius * 0.64,
        )
        scene.draw_line(center, tip, 8, "#d9dde2")
    for ratio, color in [(0.2, "#d9dde2"), (0.09, "#6b737c")]:
        scene.draw_ellipse(center, radius * ratio, radius * ratio, color)


def _build_gradient(top: Color, bottom: Color) -> Layer:
    return Layer(ImageOps.colorize(Image.linear_gradient("L"), top, bottom).resize(SIZE, 0))


def _build_mask(corners: list[Corner]) -> Image.Image:
    mask = Layer(Image.new("L", SIZE))
    mask.draw_polygon(corners, "white")
    return mask.image


def _shade_color(color: str, factor: float) -> tuple[int, ...]:
    return tuple(min(round(channel * factor), 255) for channel in ImageColor.getrgb(color))


def _round_corners(corners: list[Corner]) -> list[Point]:
    """Replace each corner with a quadratic Bezier curve. Points are complex numbers here."""
    vertices = [complex(x, y) for x, y, _ in corners]
    points = []
    for index, vertex in enumerate(vertices):
        edges = (vertices[index - 1] - vertex, vertices[(index + 1) % len(vertices)] - vertex)
        start, end = (vertex + edge * min(corners[index][2] / abs(edge), 0.5) for edge in edges)
        for step in range(13):
            t = step / 12
            point = (1 - t) ** 2 * start + 2 * t * (1 - t) * vertex + t**2 * end
            points.append((point.real, point.imag))
    return points
