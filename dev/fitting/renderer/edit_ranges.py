"""The uniform ranges of the edits that turn one take into many kicks. Distances are in meters.

A vector's axes are the scene's; as a rotation it is pitch (backward), yaw (to the left) and roll (to the left).
"""

# Form: from a beginner's faults to a trained kicker's posture, so that a constant estimate scores badly.
SOCCER_FORM_RANGES = {
    'plant_depth': (-0.36, 0.26), 'plant_width_shift': (-0.07, 0.18), 'plant_knee_flex_deg': (15, 74),
    'plant_leg_tilt_deg': (6, 41), 'backswing_lift': (-0.1, 0.4), 'pelvis_turn_deg': (-8, 32),
    'trunk_pitch_deg': (-4, 14), 'trunk_yaw_deg': (-40, 5), 'trunk_lean_deg': (-16, 22), 'follow_through_deg': (0, 88),
    'upper_body_scale': (0.95, 1.12),
}
STRAIGHT_ON_FORM_RANGES = SOCCER_FORM_RANGES | {
    'plant_depth': (-0.45, -0.05), 'plant_width_shift': (-0.04, 0.05), 'plant_knee_flex_deg': (15, 66),
    'plant_leg_tilt_deg': (1, 12), 'backswing_lift': (-0.12, 0.22), 'pelvis_turn_deg': (-12, 7),
    'trunk_yaw_deg': (-12, 2), 'trunk_lean_deg': (-8, 8), 'follow_through_deg': (-22, 35),
    'approach_angle_deg': (-6, 6),
}
# By the style of the kick, then of the take. Each style is also made from the other performer's takes.
FORM_RANGES = {
    ('soccer', 'soccer'): SOCCER_FORM_RANGES,
    ('straight_on', 'straight_on'): STRAIGHT_ON_FORM_RANGES,
    ('soccer', 'straight_on'): SOCCER_FORM_RANGES | {
        'plant_depth': (-0.36, 0.15), 'plant_width_shift': (-0.2, 0), 'backswing_lift': (-0.12, 0.32),
        'pelvis_turn_deg': (-12, 20), 'trunk_pitch_deg': (-16, 4), 'follow_through_deg': (-15, 55),
        'approach_angle_deg': (10, 55), 'follow_through_yaw_deg': (0, 45),
    },
    ('straight_on', 'soccer'): STRAIGHT_ON_FORM_RANGES | {
        'plant_width_shift': (0.1, 0.2), 'backswing_lift': (-0.04, 0.35), 'pelvis_turn_deg': (-8, 10),
        'follow_through_deg': (15, 88), 'approach_angle_deg': (-20, -5), 'follow_through_yaw_deg': (-50, -20),
        'backswing_side_shift': (0, 0.15),
    },
}

# Technique and build, which no check measures. Each kick takes a fraction of these: its `variation`.
VARIATION_RANGES = {
    'thigh_growth': (-0.04, 0.16), 'trunk_growth': (0, 0.55), 'arm_growth': (-0.08, 0.16),
    'hip_width_growth': (-0.1, 0.35), 'shoulder_width_growth': (-0.15, 0.15),
    'approach_angle_deg': (-5, 48), 'approach_growth': (-0.2, 1.1), 'stride_lengthening': (-0.1, 0.3),
    'plant_stride_growth': (-0.1, 0.5), 'tilt_lead_fraction': (0.5, 1.3), 'backswing_delay_frames': (0, 14),
    'stride_lift': (-0.06, 0.06), 'pelvis_setback': (-0.24, 0.06), 'pelvis_rise': (-0.04, 0.14),
    'pelvis_rotation_deg': ([-10, -32, -8], [10, 10, 18]), 'late_pelvis_turn_deg': (-15, 30),
    'pelvis_turn_delay_frames': (-4, 10), 'trunk_rotation_deg': ([-14, -15, 0], [8, 15, 0]),
    'early_trunk_rotation_deg': ([-8, -25, -10], [18, 15, 14]), 'late_trunk_rotation_deg': ([-28, -25, -16], [8, 15, 8]),
    'shoulder_rotation_deg': ([-25, -10, -36], [5, 10, 8]),
    'extra_tilt_fraction': (0, 0.3),
    'plant_knee_swivel_deg': (-22, 22), 'kicking_knee_swivel_deg': (-25, 25),
    'backswing_side_shift': (-0.22, 0.15), 'backswing_setback': (-0.25, 0.1), 'backswing_lead_frames': (-5, 3),
    'contact_ankle_shift': ([-0.12, -0.01, 0], [0.02, 0.1, 0]),
    'follow_through_yaw_deg': (-35, 15), 'follow_through_slowdown': (-0.35, 0.3), 'follow_through_flexion': (0, 0.22),
    'exit_velocity_mps': ([-0.7, 0, -1.8], [0.5, 0, 0.1]), 'skip_height': (-0.1, 0.18),
    'plant_arm_rotation_deg': ([-20, -20, -35], [20, 40, 30]),
}
# Standard deviations of smooth random rotations.
JOINT_NOISE_DEG = {
    'LeftArm': 18, 'RightArm': 24, 'LeftForeArm': 18, 'RightForeArm': 18, 'Neck1': 10, 'Spine': 3, 'LeftFoot': 8, 'RightFoot': 10,
}
