<resources>
    <color name="accent">#22D3EE</color>
    <color name="accent_surface">#124656</color>
    <color name="background">#081820</color>
</resources>
