"""A movement with its person, props and camera."""

import numpy as np

import props
from camera import sample_camera
from outfit import KIT_COLORS, sample_outfit

BALL_VELOCITY_MPS = np.array([0, 13, -19])
EQUIPMENT_PROBABILITY = 0.25
HOLDER_PROBABILITY = 0.3


class Shot:
    def __init__(self, avatar, movement, rng):
        self.avatar, self.movement = avatar, movement
        self.camera = sample_camera(movement.get_pose(-1)[0]['Hips'], movement.variation, rng)
        vertices, self.colors = sample_outfit(avatar, movement.variation, rng)
        self.skin_vertices = avatar.bind_skeleton(movement.motion, vertices)
        self.spare_balls = props.sample_spare_balls(rng)
        self.equipment_color = rng.choice(KIT_COLORS) if rng.random() < EQUIPMENT_PROBABILITY else None
        self.holders = [self.sample_holder(rng)] if rng.random() < HOLDER_PROBABILITY else []

    def sample_holder(self, rng):
        motion, (vertices, colors) = props.pose_holder(rng), sample_outfit(self.avatar, self.movement.variation, rng)
        return *self.avatar.bind_skeleton(motion, vertices)(*motion.sample_pose(0)), colors

    def render_exposure(self, scene, window, time_s):
        pose, flight_s = self.movement.get_pose(time_s), max(0, time_s)
        ball = (props.BALL_COLOR, props.BALL_TOP / 2 + flight_s * BALL_VELOCITY_MPS, props.BALL_RADII_M, 0)
        equipment = [] if self.equipment_color is None else props.list_equipment(*pose, self.equipment_color)
        people = [(*self.skin_vertices(*pose), self.colors), *self.holders]
        rods = [] if self.holders else props.list_stand_rods()
        return scene.render_frame(self.camera, window, self.avatar.quads, people, [ball, *self.spare_balls, *equipment], rods)
