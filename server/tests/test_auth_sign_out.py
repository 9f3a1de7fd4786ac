def test_revokes_every_token_of_the_session(api_client, device):
    refreshed_token = device.post("/auth/refresh").json()["token"]

    assert device.post("/auth/sign-out").status_code == 204

    headers = {"Authorization": f"Bearer {refreshed_token}"}
    assert device.get("/backup/usage").status_code == 401
    assert api_client.get("/backup/usage", headers=headers).status_code == 401


def test_leaves_other_sessions_signed_in(device, second_device, other_account):
    device.post("/auth/sign-out")

    assert second_device.get("/backup/usage").status_code == 200
    assert other_account.get("/backup/usage").status_code == 200
