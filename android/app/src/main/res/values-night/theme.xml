<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#100F0D</color>
    <color name="accent">#E5B163</color>
</resources>
