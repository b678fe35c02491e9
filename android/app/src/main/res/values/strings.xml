<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Stillglass</string>
    <string name="app_closed_after_error">Stillglass closed after an error. Blocking is not affected.</string>

    <string name="channel_status">Blocking status</string>
    <string name="channel_status_description">Shown while blocking is on or paused.</string>
    <string name="channel_alerts">Blocking stopped</string>
    <string name="channel_alerts_description">Tells you when blocking turns off by itself.</string>

    <string name="status_active">Blocking is on</string>
    <string name="status_paused">Paused</string>
    <string name="status_paused_long">Blocking is paused</string>
    <string name="status_off">Blocking is off</string>
    <plurals name="status_area_count">
        <item quantity="one">%d area is blocked.</item>
        <item quantity="other">%d areas are blocked.</item>
    </plurals>
    <string name="status_other_panel_text">Nothing is blocked here. Your areas are on another screen.</string>
    <string name="status_paused_text">The whole screen accepts touches.</string>
    <string name="status_countdown_text">Blocking resumes when the timer ends.</string>

    <string name="action_pause">Pause</string>
    <string name="action_resume">Resume</string>
    <string name="action_open">Open</string>
    <string name="action_turn_off">Turn off</string>

    <string name="alert_permission_title">Permission needed</string>
    <string name="alert_permission_text">Blocking is off. Allow Stillglass to display over other apps, then turn it on again.</string>
    <string name="alert_crashed_title">Blocking stopped unexpectedly</string>
    <string name="alert_crashed_text">Open Stillglass to turn it back on.</string>
    <string name="alert_restart_text">It should restart in a moment. Tap to resume now.</string>
    <string name="alert_refused_title">Blocking couldn’t start</string>
    <string name="alert_refused_text">Android didn’t let it start in the background. Tap to resume.</string>

    <string name="tile_active">Active</string>
    <string name="tile_paused">Paused</string>
    <string name="tile_off">Off</string>
    <string name="tile_unavailable">Unavailable</string>
    <string name="tile_label_with_state">Stillglass: %s</string>

    <string name="button_active_description">Blocking is on. Pause blocking</string>
    <string name="button_paused_description">Blocking is paused. Resume blocking</string>

    <string name="shortcut_pause_short">Pause</string>
    <string name="shortcut_pause_long">Pause blocking</string>
</resources>
